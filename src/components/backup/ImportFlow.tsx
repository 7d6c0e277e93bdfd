import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useImportFlow } from '../../hooks/backup/useImportFlow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../lib/numbers';
import type { ImportStep } from '../../lib/store/importFlow';
import type { MergeSummary } from '../../services/repository/transfer';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ImportReview } from './ImportReview';
import { TaskProgress } from './TaskProgress';

function formatMergeSummary(summary: MergeSummary): string {
  const { addedWorkspaceCount, addedCaptureCount, updatedCaptureCount } = summary;
  const additions = [
    addedWorkspaceCount > 0 && formatCount(addedWorkspaceCount, 'workspace'),
    addedCaptureCount > 0 && formatCount(addedCaptureCount, 'capture'),
  ].filter(Boolean);
  const sentences = [
    additions.length > 0 && `Added ${additions.join(' and ')}.`,
    updatedCaptureCount > 0 && `Updated ${formatCount(updatedCaptureCount, 'capture')}.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'You already have every capture in this file.';
}

function getOutcomeMessage(step: ImportStep): string | undefined {
  if (step.phase === 'refused') return `${step.message} Nothing has been changed.`;
  return step.phase === 'finished' ? formatMergeSummary(step.summary) : undefined;
}

export function ImportFlow(): ReactElement {
  const flow = useImportFlow();
  const { step, progress, chooseFile, discardFile } = flow;
  const outcomeMessage = getOutcomeMessage(step);
  useAnnouncement(outcomeMessage);

  switch (step.phase) {
    case 'idle':
    case 'picking':
    case 'reading':
      return (
        <EmptyState
          icon="download"
          title="Bring in your research"
          message="Choose an Ibid backup, a shared workspace or a Hypothesis JSON export. You'll see what it holds before anything changes."
        >
          {step.phase === 'reading' ? (
            <>
              <TaskProgress label="Reading the file" progress={progress} />
              <Button label="Cancel" onPress={discardFile} />
            </>
          ) : (
            <Button
              label="Choose file"
              variant="solid"
              isBusy={step.phase === 'picking'}
              onPress={chooseFile}
            />
          )}
        </EmptyState>
      );
    case 'reviewing':
    case 'importing':
      return <ImportReview {...flow} step={step} />;
    case 'refused':
      return (
        <EmptyState icon="alert-circle" title="Couldn't import" message={outcomeMessage}>
          <Button label="Choose another file" variant="outline" onPress={chooseFile} />
        </EmptyState>
      );
    case 'finished':
      return (
        <EmptyState icon="check-circle" title="Import complete" message={outcomeMessage}>
          <Button label="Show workspaces" variant="solid" onPress={() => router.dismissTo('/')} />
          <Button label="Choose another file" variant="text" onPress={chooseFile} />
        </EmptyState>
      );
  }
}
