import { useState, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import { SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getShareAnchor } from '../../hooks/useShareText';
import { BACKUP_MIME_TYPE } from '../../lib/backup/format';
import { formatCount } from '../../lib/numbers';
import { formatByteCount } from '../../lib/savedCopies/byteCounts';
import type { BackupResult } from '../../workflows/backup/createBackup';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';

interface BackupFilePanelProps {
  result: BackupResult;
  onClose(): void;
}

/**
 * The share sheet opens from a tap, above the dialog, because iOS cannot present it while a dialog
 * is appearing or leaving. The dialog stays open afterwards: a cancelled share also resolves.
 */
export function BackupFilePanel({ result, onClose }: BackupFilePanelProps): ReactElement {
  const { fileName, byteCount, manifest, missingFileCount } = result;
  const { sharing } = useServices();
  const [shareStatus, setShareStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  useAnnouncement('The file is ready to share');

  async function shareFile(event: GestureResponderEvent): Promise<void> {
    setShareStatus('sharing');
    try {
      await sharing.shareFile(fileName, {
        mimeType: BACKUP_MIME_TYPE,
        anchor: getShareAnchor(event),
      });
      setShareStatus('idle');
    } catch {
      setShareStatus('failed');
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="fileName">{fileName}</AppText>
        <AppText variant="detail" color="supporting">
          {formatCount(manifest.recordCounts.captures, 'capture')} · {formatByteCount(byteCount)}
        </AppText>
      </Card>
      {missingFileCount > 0 && (
        <AppText variant="detail" color="supporting">
          Not included: {formatCount(missingFileCount, 'saved file')} no longer on this device.
        </AppText>
      )}
      <ErrorText message={shareStatus === 'failed' ? "Couldn't share, try again" : undefined} />
      <ButtonRow>
        <Button label="Close" isCompact onPress={onClose} />
        <Button
          label="Share"
          icon="share"
          variant="solid"
          isCompact
          isBusy={shareStatus === 'sharing'}
          onPress={shareFile}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
