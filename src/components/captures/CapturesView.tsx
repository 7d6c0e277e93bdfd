import { useCallback, useDeferredValue, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/appContext';
import { useCaptureSelection } from '../../hooks/captures/useCaptureSelection';
import { useCaptureCounts } from '../../hooks/useWorkspace';
import { sumCaptureCounts, type CaptureType } from '../../lib/models/capture';
import { ViewHeader } from '../pane/ViewHeader';
import { Button } from '../ui/Button';
import { ListSearchField } from '../ui/ListSearchField';
import { CaptureList } from './CaptureList';
import { SelectionBar } from './SelectionBar';
import { TypeFilter } from './TypeFilter';

export function CapturesView({ workspaceId }: { workspaceId: string }): ReactElement {
  const { pane } = useStores();
  const type = useStore(pane, (state) => state.captureType);
  const searchText = useStore(pane, (state) => state.captureSearchText);
  const deferredSearchText = useDeferredValue(searchText);
  const { data: counts } = useCaptureCounts(workspaceId);
  const { selectedCaptures, startSelection, toggleCapture, endSelection } = useCaptureSelection();
  const setType = useCallback(
    (captureType: CaptureType | null) => pane.setState({ captureType }),
    [pane],
  );
  const hasCaptures = counts !== undefined && sumCaptureCounts(counts) > 0;

  return (
    <>
      <ViewHeader workspaceId={workspaceId} title="Captures">
        {selectedCaptures && (
          <Button label="Cancel" variant="text" isCompact onPress={endSelection} />
        )}
        {!selectedCaptures && hasCaptures && (
          <>
            <Button
              label="Sources"
              variant="text"
              isCompact
              onPress={() => router.navigate(`/workspaces/${workspaceId}/sources`)}
            />
            <Button label="Select" variant="text" isCompact onPress={startSelection} />
          </>
        )}
      </ViewHeader>
      {(hasCaptures || searchText !== '') && (
        <ListSearchField
          label="Search captures"
          value={searchText}
          onChangeText={(captureSearchText) => pane.setState({ captureSearchText })}
        />
      )}
      {counts && <TypeFilter counts={counts} value={type} onChange={setType} />}
      <CaptureList
        workspaceId={workspaceId}
        type={type}
        searchText={deferredSearchText}
        selectedCaptures={selectedCaptures}
        toggleCapture={toggleCapture}
      />
      {selectedCaptures && (
        <SelectionBar
          workspaceId={workspaceId}
          captures={[...selectedCaptures.values()]}
          onFinish={endSelection}
        />
      )}
    </>
  );
}
