import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SPACE } from '../../design/layout';
import { useServices, useStores } from '../../hooks/appContext';
import { useQuery } from '../../hooks/useQuery';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { isSameDay } from '../../lib/dates';
import { ViewHeader } from '../pane/ViewHeader';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { ListSearchField } from '../ui/ListSearchField';
import { NoMatches } from '../ui/NoMatches';
import { QueryList } from '../ui/QueryList';
import { TrailRow } from './TrailRow';

export function TrailView({ workspaceId }: { workspaceId: string }): ReactElement {
  const { repository } = useServices();
  const { pane } = useStores();
  const deleteWithUndo = useUndoableDelete();
  const searchText = useStore(pane, (state) => state.trailSearchText);
  const deferredSearchText = useDeferredValue(searchText);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const trail = useQuery(
    'trail',
    useCallback(
      async () => ({
        entries: await repository.listTrail(workspaceId, deferredSearchText),
        shownSearchText: deferredSearchText,
      }),
      [deferredSearchText, repository, workspaceId],
    ),
  );
  const { entries = [], shownSearchText = '' } = trail.data ?? {};
  const isSearching = searchText !== '';

  function clearTrail(): void {
    setIsConfirmingClear(false);
    void deleteWithUndo({
      message: 'Trail cleared',
      deleteRecords: () => repository.clearTrail(workspaceId),
      restoreRecords: (deletedEntries) => repository.restoreTrailEntries(deletedEntries),
    });
  }

  return (
    <>
      <ViewHeader workspaceId={workspaceId} title="Source Trail">
        {entries.length > 0 && !isSearching && (
          <Button
            label="Clear trail"
            variant="text"
            isCompact
            onPress={() => setIsConfirmingClear(true)}
          />
        )}
      </ViewHeader>
      <ListSearchField
        label="Search trail"
        value={searchText}
        onChangeText={(trailSearchText) => pane.setState({ trailSearchText })}
      />
      <QueryList
        key={shownSearchText}
        query={{ ...trail, data: trail.data?.entries }}
        subject="the trail"
        emptyState={
          isSearching ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="compass"
              title="No pages yet"
              message="Pages you visit will appear here."
            />
          )
        }
        initialNumToRender={10}
        contentContainerStyle={{ paddingTop: SPACE.md }}
        renderItem={({ item, index }) => (
          <TrailRow
            entry={item}
            searchText={shownSearchText}
            isFirstOfDay={!isSameDay(item.lastVisitedAt, entries[index - 1]?.lastVisitedAt)}
            isLastOfDay={!isSameDay(item.lastVisitedAt, entries[index + 1]?.lastVisitedAt)}
          />
        )}
      />
      {isConfirmingClear && (
        <ConfirmDialog
          title="Clear trail?"
          message="Every visited page will be removed from this workspace's trail. Your captures stay."
          confirmLabel="Clear trail"
          onConfirm={clearTrail}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}
