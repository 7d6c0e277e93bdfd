import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function TaskProgress({ label, progress }: TaskProgressProps): ReactElement {
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <AppText variant="detail" color="supporting">
        {label} · {Math.round(progress * 100)}%
      </AppText>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.sm } });
