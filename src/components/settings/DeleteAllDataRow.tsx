import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useServices, useShowToast } from '../../hooks/appContext';
import { deleteAllData } from '../../workflows/deleteAllData';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

export function DeleteAllDataRow(): ReactElement {
  const services = useServices();
  const showToast = useShowToast();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  async function confirmDeletion(): Promise<void> {
    setPhase('deleting');
    try {
      await deleteAllData(services);
      showToast('All data deleted');
      router.dismissTo('/');
    } catch {
      showToast("Couldn't delete everything, try again", { kind: 'error' });
    }
    setPhase('idle');
  }

  return (
    <>
      <ListRow
        icon="trash-2"
        title="Delete all data"
        isDestructive
        onPress={() => setPhase('confirming')}
      />
      {phase !== 'idle' && (
        <ConfirmDialog
          title="Delete all data?"
          message="Every workspace, capture, trail and saved copy will be removed from this device, and you will be signed out of websites. This can't be undone."
          confirmLabel="Delete all"
          isBusy={phase === 'deleting'}
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setPhase('idle')}
        />
      )}
    </>
  );
}
