import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { CORNERS } from '../../design/layout';
import { DRAG_SPRING } from '../../design/motion';
import { useServices } from '../../hooks/appContext';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, DRAG_SPRING) }],
  }));
  const thumbColor = { backgroundColor: value ? colors.inverse : colors.supporting };

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => {
        haptics.signalSelection();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.ink : colors.buttonFill }]}>
          <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { ...CORNERS.round, width: 48, height: 28, padding: 3 },
  thumb: { ...CORNERS.round, width: 22, height: 22 },
});
