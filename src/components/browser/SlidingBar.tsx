import { useState, type ReactElement, type ReactNode } from 'react';
import Animated, { FadeInDown, FadeInUp, FadeOutDown, FadeOutUp } from 'react-native-reanimated';

import { DURATION_MS } from '../../design/motion';
import { useTheme } from '../../hooks/useTheme';

const ANIMATIONS = {
  top: {
    entering: FadeInUp.duration(DURATION_MS.transition),
    exiting: FadeOutUp.duration(DURATION_MS.transition),
  },
  bottom: {
    entering: FadeInDown.duration(DURATION_MS.transition),
    exiting: FadeOutDown.duration(DURATION_MS.transition),
  },
};

interface SlidingBarProps {
  edge: keyof typeof ANIMATIONS;
  isHidden: boolean;
  children: ReactNode;
}

/** A bar that slides off its edge. It leaves the layout at once, so the page reflows only once. */
export function SlidingBar({ edge, isHidden, children }: SlidingBarProps): ReactElement | null {
  const { colors } = useTheme();
  const [wasHidden, setWasHidden] = useState(false);
  if (isHidden && !wasHidden) setWasHidden(true);
  if (isHidden) return null;
  return (
    <Animated.View
      entering={wasHidden ? ANIMATIONS[edge].entering : undefined}
      exiting={ANIMATIONS[edge].exiting}
      style={{ zIndex: 1, backgroundColor: colors.page }}
    >
      {children}
    </Animated.View>
  );
}
