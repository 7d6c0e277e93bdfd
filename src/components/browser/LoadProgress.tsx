import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBrowserState } from '../../hooks/browser/browserContext';
import { ProgressBar } from '../ui/ProgressBar';

/** Keeps the bar visible before the first byte arrives. */
const MIN_PROGRESS = 0.08;

export function LoadProgress(): ReactElement | null {
  const progress = useBrowserState((state) => (state.isLoading ? state.progress : null));
  if (progress === null) return null;
  return (
    <View style={styles.line}>
      <ProgressBar label="Loading page" progress={Math.max(progress, MIN_PROGRESS)} height={2} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
