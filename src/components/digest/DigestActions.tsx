import { useState, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import { useServices, useShowToast } from '../../hooks/appContext';
import { useCopyText } from '../../hooks/useCopyText';
import { getShareAnchor, useShareText } from '../../hooks/useShareText';
import { createExportFileName } from '../../lib/fileNames';
import { sumCaptureCounts } from '../../lib/models/capture';
import { buildDigest, type DigestRequest } from '../../workflows/digest';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FooterBar } from '../ui/FooterBar';
import { ProgressBar } from '../ui/ProgressBar';

type DigestAction = 'copy' | 'export';

export function DigestActions({ request }: { request: DigestRequest }): ReactElement {
  const { repository } = useServices();
  const showToast = useShowToast();
  const copyText = useCopyText();
  const shareText = useShareText();
  const [runningAction, setRunningAction] = useState<DigestAction | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const isDisabled = runningAction !== null || sumCaptureCounts(request.counts) === 0;
  const fileName = createExportFileName({
    name: request.workspace.name,
    kind: 'digest',
    date: request.generatedAt,
    extension: 'md',
  });

  async function runAction(
    action: DigestAction,
    deliverText: (text: string) => Promise<void>,
  ): Promise<void> {
    setRunningAction(action);
    try {
      await deliverText(await buildDigest(repository, request, setProgress));
    } catch {
      showToast("Couldn't build the digest, try again", { kind: 'error' });
    }
    setRunningAction(null);
    setProgress(null);
  }

  function copyDigest(): void {
    void runAction('copy', (text) => copyText(text, 'Digest copied'));
  }

  function exportDigest(event: GestureResponderEvent): void {
    const anchor = getShareAnchor(event);
    void runAction('export', (text) =>
      shareText({ fileName, text, mimeType: 'text/markdown', anchor }),
    );
  }

  return (
    <FooterBar>
      {progress !== null && <ProgressBar label="Building the digest" progress={progress} />}
      <AppText
        variant="fileName"
        color="supporting"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.fileName}
      >
        {fileName}
      </AppText>
      <ButtonRow>
        <Button
          label="Copy"
          icon="copy"
          disabled={isDisabled}
          isBusy={runningAction === 'copy'}
          onPress={copyDigest}
        />
        <Button
          label="Export"
          icon="share"
          variant="solid"
          disabled={isDisabled}
          isBusy={runningAction === 'export'}
          onPress={exportDigest}
        />
      </ButtonRow>
    </FooterBar>
  );
}

const styles = StyleSheet.create({ fileName: { textAlign: 'center' } });
