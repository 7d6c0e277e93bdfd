import type { CopyAppearance } from '../../../protocol/copyViewer';

/** The point, as a fraction of the viewport's height, whose text stays still during a resize. */
const FIXED_POINT_FRACTION = 0.3;

/** Applies `appearance` and keeps the line being read at its position on screen. */
export function applyAppearance(appearance: CopyAppearance): void {
  const caret =
    scrollY > 0
      ? document.caretRangeFromPoint(innerWidth / 2, innerHeight * FIXED_POINT_FRACTION)
      : null;
  const previousTop = caret?.getBoundingClientRect().top ?? 0;
  for (const [name, value] of Object.entries(appearance)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
  if (caret) scrollBy(0, caret.getBoundingClientRect().top - previousTop);
}
