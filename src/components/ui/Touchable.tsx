import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, PRESSED_SCALE } from '../../design/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.5;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  ref?: Ref<View>;
  /** Selects how far the control shrinks while it is pressed. A row only dims. */
  feedback?: keyof typeof PRESSED_SCALE | 'row';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a disabled state and press feedback. */
export function Touchable({
  feedback = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const restingOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const Surface = feedback === 'row' ? Pressable : AnimatedPressable;
  const scaleStyle = feedback !== 'row' && {
    transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE[feedback] : 1 }],
    transitionProperty: 'transform' as const,
    transitionDuration: `${isPressed ? DURATION_MS.pressIn : DURATION_MS.pressOut}ms` as const,
    transitionTimingFunction: 'ease-out' as const,
  };

  return (
    <Surface
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, { opacity: isPressed ? PRESSED_OPACITY : restingOpacity }, scaleStyle]}
    />
  );
}
