import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNERS } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
}

export function ProgressBar({ label, progress, height = 4 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.hairline }]}
    >
      <View style={{ width: `${percent}%`, height, backgroundColor: colors.ink }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { ...CORNERS.round, overflow: 'hidden' } });
