import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps): ReactElement {
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <AppText variant="detail" color="supporting">
        {label} · {Math.round(progress * 100)}%
      </AppText>
      <ProgressBar label={label} progress={progress} />
      <Button label="Cancel" isCompact style={styles.button} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.sm }, button: { marginTop: SPACE.sm } });
