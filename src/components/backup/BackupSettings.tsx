import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { BackupDialog } from './BackupDialog';

export function BackupSettings(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Section label="Backup" icon="hard-drive">
      <RowGroup>
        <ListRow
          icon="upload"
          title="Back up"
          detail="Everything, in one file."
          onPress={() => setIsDialogOpen(true)}
        />
        <ListRow
          icon="download"
          title="Import"
          detail="From Ibid or Hypothesis."
          trailing={<Icon name="chevron-right" size="row" color="supporting" />}
          onPress={() => router.navigate('/import')}
        />
      </RowGroup>
      {isDialogOpen && (
        <BackupDialog
          title="Back up"
          message="One file holds all your workspaces, saved copies and settings. Ibid doesn't keep it, so share it to somewhere off this device."
          workspace={null}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
