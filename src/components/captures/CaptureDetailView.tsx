import { useCallback, type ReactElement } from 'react';

import { useServices } from '../../hooks/appContext';
import { useQuery } from '../../hooks/useQuery';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CaptureEditor } from './CaptureEditor';

interface CaptureDetailViewProps {
  captureId: string;
  onClose(): void;
}

export function CaptureDetailView({ captureId, onClose }: CaptureDetailViewProps): ReactElement {
  const { repository } = useServices();
  const query = useQuery(
    'captures',
    useCallback(() => repository.getCapture(captureId), [captureId, repository]),
  );
  return (
    <>
      <ScreenHeader title="Capture" onBack={onClose} />
      {query.data === undefined && <QueryFallback query={query} subject="this capture" />}
      {query.data === null && <EmptyState icon="bookmark" title="This capture was deleted." />}
      {query.data && <CaptureEditor capture={query.data} onDeleted={onClose} />}
    </>
  );
}
