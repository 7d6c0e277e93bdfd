/** The point, as a fraction of the viewport's height, whose text stays still during a reflow. */
const FIXED_POINT_FRACTION = 0.3;

/** Returns a function that scrolls the line now being read back to the same part of the screen. */
export function saveReadingPosition(): () => void {
  const caret =
    scrollY > 0
      ? document.caretRangeFromPoint(innerWidth / 2, innerHeight * FIXED_POINT_FRACTION)
      : null;
  // A caret between elements has no rectangle of its own.
  if (caret?.getClientRects().length === 0) caret.selectNode(caret.startContainer);
  const heightFraction = (caret?.getBoundingClientRect().top ?? 0) / innerHeight;
  return () => {
    if (caret) scrollBy(0, caret.getBoundingClientRect().top - heightFraction * innerHeight);
  };
}

/** `resize` fires after the text has reflowed, so the position is saved at each scroll before it. */
export function keepPositionOnRotation(): void {
  // Unlike `innerWidth` on iOS, this width does not change with a pinch.
  const root = document.documentElement;
  let width = root.clientWidth;
  let restorePosition = saveReadingPosition();
  addEventListener('scroll', () => {
    if (root.clientWidth === width) restorePosition = saveReadingPosition();
  });
  addEventListener('resize', () => {
    if (root.clientWidth !== width) restorePosition();
    width = root.clientWidth;
  });
}
