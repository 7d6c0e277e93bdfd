// What the viewer of saved HTML copies adds to the page protocol.

/** A reserved name that never resolves, and that shares no cookies or storage with any site. */
export const COPY_VIEWER_URL = 'https://saved-copy.invalid/';

/** Id of the JSON script element that holds the `CopyViewerData`. */
export const COPY_DATA_ELEMENT_ID = 'ibid-copy-data';

/** App → viewer: a `CustomEvent` on `window` whose `detail` is a `CopyAppearance`. */
export const APPEARANCE_EVENT_NAME = 'ibid-appearance';

/** Each entry becomes the CSS custom property of the same name. */
export interface CopyAppearance {
  fontSize: string;
  colorScheme: 'light' | 'dark';
  page: string;
  ink: string;
  supporting: string;
  fill: string;
  border: string;
}

export interface CopyViewerData {
  /** Untrusted. The viewer sanitises it. */
  html: string;
  title: string;
  appearance: CopyAppearance;
}

/** Viewer → app: the user tapped a link. `href` is the attribute's value, of any scheme. */
export interface OpenLinkMessage {
  kind: 'openLink';
  href: string;
}

export function createAppearanceScript(appearance: CopyAppearance): string {
  const options = JSON.stringify({ detail: appearance });
  return `dispatchEvent(new CustomEvent('${APPEARANCE_EVENT_NAME}', ${options}));`;
}
