// Runs in the app's own document that displays a saved HTML copy.
import { PAGE_API_NAME } from '../../../protocol/constants';
import {
  APPEARANCE_EVENT_NAME,
  COPY_DATA_ELEMENT_ID,
  type CopyAppearance,
  type CopyViewerData,
} from '../../../protocol/copyViewer';
import { startHtmlDocument } from '../../startHtmlDocument';
import { sanitizeHtml } from '../sanitizeCopy';
import { handleLinkClick } from './links';
import { createMarkedPassageHandlers } from './markedPassages';
import { keepPositionOnRotation, saveReadingPosition } from './readingPosition';

function applyAppearance(appearance: CopyAppearance): void {
  const restorePosition = saveReadingPosition();
  for (const [name, value] of Object.entries(appearance)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
  restorePosition();
}

async function showCopy({ html, title, appearance }: CopyViewerData): Promise<void> {
  document.title = title;
  applyAppearance(appearance);
  addEventListener(APPEARANCE_EVENT_NAME, (event) =>
    applyAppearance((event as CustomEvent<CopyAppearance>).detail),
  );
  addEventListener('click', handleLinkClick);
  keepPositionOnRotation();

  // A font that loaded later would reflow the text and move a revealed passage.
  await Promise.allSettled([...document.fonts].map((font) => font.load()));
  document.body.replaceChildren(sanitizeHtml(html) ?? '');
  startHtmlDocument();
  window[PAGE_API_NAME]?.registerHandlers(createMarkedPassageHandlers());
}

void showCopy(JSON.parse(document.getElementById(COPY_DATA_ELEMENT_ID)!.textContent));
