import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useServices, useShowToast } from '../../hooks/appContext';
import { useQuery, type Query } from '../../hooks/useQuery';
import { useWrite } from '../../hooks/useWrite';
import { formatNumber } from '../../lib/numbers';
import { formatByteCount } from '../../lib/savedCopies/byteCounts';
import type { SavedCopyUsage } from '../../services/repository/sources';
import { deleteRowsAndFiles } from '../../workflows/archiveCleanup';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

function describeUsage({ data: usage, hasFailed }: Query<SavedCopyUsage>): string {
  if (!usage) return hasFailed ? "Couldn't measure saved copies" : 'Measuring…';
  if (usage.fileCount === 0) return 'No saved copies';
  const noun = usage.fileCount === 1 ? 'copy' : 'copies';
  return `${formatNumber(usage.fileCount)} ${noun} · ${formatByteCount(usage.byteCount)}`;
}

export function SavedCopySettings(): ReactElement {
  const { repository, archive } = useServices();
  const showToast = useShowToast();
  const runWrite = useWrite();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'removing'>('idle');
  const usageQuery = useQuery(
    'savedCopies',
    useCallback(() => repository.getSavedCopyUsage(), [repository]),
  );
  const { fileCount = 0, byteCount = 0 } = usageQuery.data ?? {};

  async function removeCopies(): Promise<void> {
    setPhase('removing');
    await runWrite(async () => {
      await deleteRowsAndFiles({ repository, archive }, () => repository.deleteSavedCopies());
      showToast('Saved copies removed');
    });
    setPhase('idle');
  }

  return (
    <Section label="Saved copies" icon="archive">
      <RowGroup>
        <View style={styles.usage}>
          <AppText variant="bodyMedium">{describeUsage(usageQuery)}</AppText>
          <AppText variant="detail" color="supporting">
            Each page or PDF you quote is kept on this device, in case it changes or disappears.
          </AppText>
        </View>
        {fileCount > 0 && (
          <ListRow
            icon="trash-2"
            title="Remove saved copies"
            isDestructive
            onPress={() => setPhase('confirming')}
          />
        )}
      </RowGroup>
      {phase !== 'idle' && (
        <ConfirmDialog
          title="Remove saved copies?"
          message={`This frees ${formatByteCount(byteCount)} and can't be undone. Your captures, their citations and PDFs you opened from this device are kept.`}
          confirmLabel="Remove"
          isBusy={phase === 'removing'}
          onConfirm={() => void removeCopies()}
          onCancel={() => setPhase('idle')}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ usage: { gap: SPACE.xs, padding: SPACE.md } });
