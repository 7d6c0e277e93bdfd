import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { SPACE } from '../../design/layout';
import { DURATION_MS } from '../../design/motion';
import { useTheme } from '../../hooks/useTheme';

const HIDDEN_OFFSETS = { top: -SPACE.xxl, bottom: SPACE.xxl };

interface SlidingBarProps {
  edge: keyof typeof HIDDEN_OFFSETS;
  isHidden: boolean;
  children: ReactNode;
}

/**
 * A bar that slides off its edge. It leaves the layout at once, so the page reflows only once. An
 * `exiting` animation is not used, because that would also play when the Browser closes.
 */
export function SlidingBar({ edge, isHidden, children }: SlidingBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isOffScreen, setIsOffScreen] = useState(false);

  useEffect(() => {
    if (!isHidden) return;
    const timer = setTimeout(() => setIsOffScreen(true), DURATION_MS.transition);
    return () => {
      clearTimeout(timer);
      setIsOffScreen(false);
    };
  }, [isHidden]);

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[
        isHidden && [styles.hidden, { [edge]: 0 }],
        {
          backgroundColor: colors.page,
          opacity: isHidden ? 0 : 1,
          transform: [{ translateY: isHidden ? HIDDEN_OFFSETS[edge] : 0 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: isMotionReduced ? 0 : DURATION_MS.transition,
        },
      ]}
    >
      {isHidden && (isOffScreen || isMotionReduced) ? null : children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
});
