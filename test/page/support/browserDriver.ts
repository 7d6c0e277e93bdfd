/** A position in CSS pixels, relative to the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The operations that differ between Chromium and WebKit. */
export interface BrowserDriver {
  /** Resolves once the new document has committed, which can be long before it has loaded. */
  navigate(url: string): Promise<void>;
  /** Evaluates `expression` regardless of the page's CSP, and awaits its value. */
  evaluate(expression: string): Promise<unknown>;
  /** Presses the left button at the first point, moves through the others and releases it. */
  pressMouse(points: Point[]): Promise<void>;
}

export const VIEWPORT = { width: 600, height: 400 };
