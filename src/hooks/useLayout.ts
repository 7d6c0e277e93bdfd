import { createContext, use } from 'react';
import { useWindowDimensions, type ScaledSize, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACE, SPLIT_MIN_WIDTH } from '../design/layout';

const NARROW_WINDOW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** True inside the split layout's right pane. */
export const InsidePaneContext = createContext(false);

export function isSplitWindow({ width }: ScaledSize): boolean {
  return width >= SPLIT_MIN_WIDTH;
}

export function useIsSplitLayout(): boolean {
  return isSplitWindow(useWindowDimensions());
}

/** True when the system's text size is so large that decorations should yield their width to it. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** Returns the horizontal padding of the current screen or pane. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  return use(InsidePaneContext) || width <= NARROW_WINDOW_WIDTH ? SPACE.md : SPACE.lg;
}

/** Returns the `contentContainerStyle` of a list or scroll view that fills a screen or pane. */
export function useScrollContentStyle(): ViewStyle {
  const paddingHorizontal = useGutter();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return { ...CONTENT_COLUMN, flexGrow: 1, paddingTop: SPACE.sm, paddingHorizontal, paddingBottom };
}
