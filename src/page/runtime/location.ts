import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../../protocol/constants';
import { truncateText } from '../../protocol/truncateText';

export interface PageLocation {
  url: string;
  title: string;
}

interface LocationObserver {
  hasRouteChanged(): boolean;
}

/** Keeps a page that rewrites its URL on every scroll event below the app's message rate limit. */
const LOCATION_THROTTLE_MS = 100;

/** An element named "title" shadows `document.title`; the prototype's getter is unaffected. */
export function readDocumentTitle(): string {
  return Reflect.get(Document.prototype, 'title', document);
}

export function readLocation(): PageLocation {
  return {
    url: location.href.slice(0, MAX_URL_LENGTH),
    title: truncateText(readDocumentTitle(), MAX_TITLE_LENGTH),
  };
}

/** The URL without its fragment, unless that is a hash route such as `#/a` or `#!a`. */
function readRoute(): string {
  return location.href.replace(/#(?![/!]).*/, '');
}

function observeHistory(listener: () => void): void {
  addEventListener('popstate', listener);
  addEventListener('hashchange', listener);
  // These calls fire no event, and the Navigation API is absent from older iOS versions.
  for (const methodName of ['pushState', 'replaceState'] as const) {
    // A router that started first may have put a wrapper on the instance.
    const owner: History = Object.hasOwn(history, methodName)
      ? history
      : Object.getPrototypeOf(history);
    const originalMethod = owner[methodName];
    owner[methodName] = function (...parameters) {
      originalMethod.apply(this, parameters);
      listener();
    };
  }
}

function observeTitle(listener: () => void): void {
  const observer = new MutationObserver(() => {
    observeHead();
    listener();
  });
  // Before the parser has created the head, the document is observed in its place.
  function observeHead(): void {
    observer.disconnect();
    observer.observe(document.head ?? document, {
      childList: true,
      characterData: true,
      subtree: true,
    });
  }
  observeHead();
}

/** Calls `listener` after the document's URL or title has changed. */
export function observeLocation(listener: (pageLocation: PageLocation) => void): LocationObserver {
  const initialRoute = readRoute();
  let hasRouteChanged = false;
  let reported = readLocation();
  let isCheckScheduled = false;

  function checkLocation(): void {
    isCheckScheduled = false;
    const current = readLocation();
    if (current.url === reported.url && current.title === reported.title) return;
    reported = current;
    listener(current);
  }

  function scheduleCheck(): void {
    hasRouteChanged ||= readRoute() !== initialRoute;
    if (isCheckScheduled) return;
    isCheckScheduled = true;
    setTimeout(checkLocation, LOCATION_THROTTLE_MS);
  }

  observeHistory(scheduleCheck);
  observeTitle(scheduleCheck);
  return { hasRouteChanged: () => hasRouteChanged };
}
