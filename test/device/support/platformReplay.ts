// Emits react-native-webview's events in each platform's order. The orders follow the library's
// native source (RNCWebViewImpl.m, RNCWebViewClient.java), WebKit's PageLoadState and Chromium's
// AwWebContentsObserver. They have not been recorded on a device.
import { Platform } from 'react-native';

import { getNativeWebView } from './nativeWebView';

export const IS_IOS = Platform.OS === 'ios';

export type PlatformReplay = ReturnType<typeof createPlatformReplay>;

let documentCount = 0;

export function createPlatformReplay(view = getNativeWebView()) {
  let entries: string[] = [];
  let entryIndex = -1;
  let provisional: { url: string; entryIndex?: number } | null = null;
  let isLoading = false;
  let title = '';
  let documentId: string | null = null;

  function emitEvent(handlerName: string, fields: object = {}) {
    view.emitEvent(handlerName, {
      url: provisional?.url ?? entries[entryIndex] ?? '',
      title,
      loading: isLoading,
      canGoBack: entryIndex > 0,
      canGoForward: entryIndex < entries.length - 1,
      ...fields,
    });
  }

  function askPermission(url: string, navigationType: string, isTopFrame = true) {
    return view.askPermission(IS_IOS ? { url, navigationType, isTopFrame } : { url });
  }

  function startNavigation(url: string, targetIndex?: number) {
    provisional = { url, entryIndex: targetIndex };
    isLoading = true;
    if (IS_IOS) emitEvent('onLoadingStart');
    emitEvent('onLoadingProgress', { progress: 0.1 });
  }

  /** Android does not ask about the navigations that the app starts. */
  function startAppNavigation(url: string, navigationType: string, targetIndex?: number) {
    if (IS_IOS && !askPermission(url, navigationType)) throw new Error(`${url} was refused`);
    startNavigation(url, targetIndex);
  }

  function endProgress() {
    provisional = null;
    isLoading = false;
    emitEvent('onLoadingProgress', { progress: 1 });
  }

  function addEntry(url: string) {
    entries = [...entries.slice(0, ++entryIndex), url];
  }

  function commitEntry() {
    if (provisional!.entryIndex === undefined) addEntry(provisional!.url);
    else entryIndex = provisional!.entryIndex;
    provisional = null;
    if (!IS_IOS) emitEvent('onLoadingStart');
  }

  /** Posts from the main frame, or from the frame at `frameUrl`. */
  function postMessage(message: object, frameUrl = entries[entryIndex]!) {
    const url = IS_IOS ? frameUrl : new URL(frameUrl).origin;
    emitEvent('onMessage', { url, data: JSON.stringify(message) });
  }

  function announceScript() {
    if (documentId === null) return;
    const url = entries[entryIndex];
    postMessage({ kind: 'ready', documentId, contentType: 'text/html', url, title });
  }

  function commitLoad({ runsScript = true } = {}) {
    title = '';
    documentId = runsScript ? `document-${++documentCount}` : null;
    commitEntry();
    announceScript();
  }

  function finishLoad(pageTitle = '') {
    title = pageTitle;
    if (IS_IOS) {
      announceScript();
      emitEvent('onLoadingProgress', { progress: 1 });
      isLoading = false;
      emitEvent('onLoadingFinish');
    } else {
      endProgress();
      emitEvent('onLoadingFinish');
      announceScript();
    }
  }

  function pushState(url: string) {
    addEntry(url);
    if (IS_IOS) emitEvent('onLoadingFinish');
    else emitEvent('onLoadingStart', { url });
    postMessage({ kind: 'location', url, title });
  }

  function abortLoad() {
    const url = provisional?.url ?? entries[entryIndex];
    endProgress();
    if (!IS_IOS) emitEvent('onLoadingFinish', { url });
  }

  return {
    ...view,
    postMessage,
    commitLoad,
    finishLoad,
    pushState,
    /** Ends the load as `window.stop()`, Stop or a 204 response does. */
    abortLoad,
    reportProgress: (progress: number) => emitEvent('onLoadingProgress', { progress }),
    reportHttpError: (statusCode: number) => emitEvent('onHttpError', { statusCode }),
    requestSubframe: (url: string) =>
      !IS_IOS && /^(https?|about):/.test(url) ? true : askPermission(url, 'other', false),
    terminateRenderer: () =>
      emitEvent(IS_IOS ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'),

    /** Replies to the app's latest request for `method`. */
    answerRequest(method: string, result: unknown) {
      const pattern = new RegExp(`"requestId":(\\d+),"method":"${method}"`);
      const script = view.listInjectedScripts().findLast((candidate) => pattern.test(candidate));
      if (!script) throw new Error(`The app has sent no ${method} request`);
      postMessage({ kind: 'response', requestId: Number(pattern.exec(script)![1]), result });
    },

    startSourceLoad() {
      const { uri, baseUrl } = view.getProps().newSource;
      startAppNavigation(new URL(uri ?? baseUrl).href, 'other');
    },

    startReload: () => startAppNavigation(entries[entryIndex]!, 'reload', entryIndex),

    startTraversal: (step: -1 | 1) =>
      startAppNavigation(entries[entryIndex + step]!, 'backforward', entryIndex + step),

    /** Android does not ask about a POST. */
    submitForm: (url: string) => startAppNavigation(url, 'formsubmit'),

    /** Returns whether the app allowed the navigation. */
    followLink(url: string) {
      const isAllowed = askPermission(url, 'click');
      if (isAllowed) startNavigation(url);
      return isAllowed;
    },

    /** Returns whether the app allowed the redirect. */
    redirectTo(url: string) {
      const isAllowed = askPermission(url, 'other');
      if (isAllowed) provisional = { url };
      if (!isAllowed) abortLoad();
      else if (IS_IOS) emitEvent('onLoadingStart');
      return isAllowed;
    },

    completeLoad(pageTitle = '') {
      commitLoad();
      finishLoad(pageTitle);
    },

    failLoad(description: string) {
      if (IS_IOS) {
        endProgress();
        return emitEvent('onLoadingError', { description });
      }
      emitEvent('onLoadingFinish', { loading: false });
      emitEvent('onLoadingError', { description });
      commitEntry();
      endProgress();
    },

    jumpToFragment(url: string) {
      if (IS_IOS && askPermission(url, 'click')) emitEvent('onLoadingStart', { url });
      pushState(url);
      if (!IS_IOS) emitEvent('onLoadingFinish');
    },

    setTitle(pageTitle: string) {
      title = pageTitle;
      postMessage({ kind: 'location', url: entries[entryIndex], title });
    },

    /** Answers the provisional navigation with `Content-Disposition: attachment`. */
    receiveAttachment() {
      if (IS_IOS) view.emitEvent('onFileDownload', { downloadUrl: provisional!.url });
      endProgress();
    },

    /** Answers it with `application/pdf`, which iOS displays and Android downloads. */
    receiveInlinePdf() {
      if (!IS_IOS) return endProgress();
      commitLoad({ runsScript: false });
      finishLoad();
    },
  };
}
