import { memo, type ReactElement } from 'react';

import { useCaptureList } from '../../hooks/captures/useCaptureList';
import type { CaptureSelection } from '../../hooks/captures/useCaptureSelection';
import { CAPTURE_TYPE_LABELS } from '../../lib/models/capture';
import type { Workspace } from '../../lib/models/workspace';
import type { CaptureFilter } from '../../services/repository/captures';
import { EmptyState } from '../ui/EmptyState';
import { NoMatches } from '../ui/NoMatches';
import { QueryList } from '../ui/QueryList';
import { CaptureCard } from './CaptureCard';

interface CaptureListProps
  extends CaptureFilter, Partial<Pick<CaptureSelection, 'selectedCaptures' | 'toggleCapture'>> {
  /** Supplies the name on each card when the list spans workspaces. */
  workspaces?: Workspace[];
}

function NoCaptures({ type, searchText }: CaptureFilter): ReactElement {
  if (searchText.trim()) return <NoMatches />;
  return (
    <EmptyState
      icon="bookmark"
      title={`No ${type ? CAPTURE_TYPE_LABELS[type].plural : 'captures'} yet`}
      message="Select text on a page and tap Capture Quote."
    />
  );
}

export const CaptureList = memo(function CaptureList({
  selectedCaptures,
  toggleCapture,
  workspaces,
  ...filter
}: CaptureListProps): ReactElement {
  const captures = useCaptureList(filter);
  const shownFilter = captures.data?.[0]?.filter;
  return (
    <QueryList
      // New results start at the top, and render one screenful instead of the whole old window.
      key={JSON.stringify(shownFilter)}
      query={captures}
      subject="captures"
      emptyState={<NoCaptures {...filter} />}
      renderItem={({ item }) => (
        <CaptureCard
          capture={item.capture}
          searchText={item.filter.searchText}
          workspaceName={workspaces?.find(({ id }) => id === item.capture.workspaceId)?.name}
          isSelected={selectedCaptures?.has(item.id)}
          onToggleSelection={toggleCapture}
        />
      )}
    />
  );
});
