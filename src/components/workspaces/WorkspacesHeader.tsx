import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, ROW_GAP, SPACE } from '../../design/layout';
import { useGutter } from '../../hooks/useLayout';
import { sumCaptureCounts } from '../../lib/models/capture';
import type { WorkspaceSummary } from '../../lib/models/workspace';
import { formatNumber, pluralizeNoun } from '../../lib/numbers';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

function Total({ count, noun }: { count: number; noun: string }): ReactElement {
  return (
    <>
      <AppText variant="rowTitle">{formatNumber(count)}</AppText> {pluralizeNoun(count, noun)}
    </>
  );
}

export const WorkspacesHeader = memo(function WorkspacesHeader({
  workspaces = [],
}: {
  workspaces?: WorkspaceSummary[];
}): ReactElement {
  const gutter = useGutter();
  const captureCount = workspaces.reduce(
    (total, { captureCounts }) => total + sumCaptureCounts(captureCounts),
    0,
  );
  return (
    <View style={[styles.header, { paddingHorizontal: gutter }]}>
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => router.navigate('/settings')}
        style={styles.settings}
      />
      <AppText role="heading" variant="screenTitle">
        Workspaces
      </AppText>
      {workspaces.length > 0 && (
        <AppText color="supporting">
          <Total count={workspaces.length} noun="workspace" /> ·{' '}
          <Total count={captureCount} noun="capture" />
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  settings: { alignSelf: 'flex-end', marginRight: -ROW_GAP },
});
