import { useCallback, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useServices } from '../../hooks/appContext';
import { useWriteListener } from '../../hooks/useDataRefresh';
import { useScrollContentStyle } from '../../hooks/useLayout';
import { useQuery } from '../../hooks/useQuery';
import { sumCaptureCounts, type CaptureCounts } from '../../lib/models/capture';
import { createDigestRequest } from '../../workflows/digest';
import { ViewHeader } from '../pane/ViewHeader';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { DigestActions } from './DigestActions';
import { DigestPreview } from './DigestPreview';
import { DigestSummary } from './DigestSummary';
import { DigestOptionsButton } from './DigestOptionsButton';

function EmptyDigest({ counts }: { counts: CaptureCounts }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={useScrollContentStyle()}>
      <DigestSummary counts={counts} />
      <EmptyState
        icon="file-text"
        title="Nothing to export yet."
        message="Quotes you capture are gathered here."
      />
    </ScrollView>
  );
}

export function DigestView({ workspaceId }: { workspaceId: string }): ReactElement {
  const { repository, getCurrentTime } = useServices();
  const query = useQuery(
    'captures',
    useCallback(
      () => createDigestRequest(repository, workspaceId, getCurrentTime()),
      [getCurrentTime, repository, workspaceId],
    ),
  );
  useWriteListener('settings', query.reload);
  const request = query.hasFailed ? undefined : query.data;

  return (
    <>
      <ViewHeader workspaceId={workspaceId} title="Digest">
        <DigestOptionsButton />
      </ViewHeader>
      {!request && <QueryFallback query={query} subject="the digest" />}
      {request && (
        <>
          {sumCaptureCounts(request.counts) > 0 ? (
            <DigestPreview request={request} />
          ) : (
            <EmptyDigest counts={request.counts} />
          )}
          <DigestActions request={request} />
        </>
      )}
    </>
  );
}
