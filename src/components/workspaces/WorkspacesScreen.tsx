import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';

import { useStores } from '../../hooks/appContext';
import { useWorkspaces } from '../../hooks/useWorkspace';
import { CaptureList } from '../captures/CaptureList';
import { ListSearchField } from '../ui/ListSearchField';
import { Screen } from '../ui/Screen';
import { WorkspaceList } from './WorkspaceList';
import { WorkspacesHeader } from './WorkspacesHeader';

function WorkspacesContent(): ReactElement {
  const workspaces = useWorkspaces();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const hasWorkspaces = Boolean(workspaces.data?.length);

  return (
    <>
      <WorkspacesHeader workspaces={workspaces.data} />
      {hasWorkspaces && (
        <ListSearchField
          label="Search all captures"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {hasWorkspaces && deferredSearchText.trim() ? (
        <CaptureList
          workspaceId={null}
          type={null}
          searchText={deferredSearchText}
          workspaces={workspaces.data}
        />
      ) : (
        <WorkspaceList query={workspaces} />
      )}
    </>
  );
}

export function WorkspacesScreen(): ReactElement {
  const { pane } = useStores();
  // A launch that restores the Browser mounts this screen beneath it, where it need not render.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setHasBeenFocused(true);
      pane.setState(pane.getInitialState());
    }, [pane]),
  );
  return <Screen>{hasBeenFocused && <WorkspacesContent />}</Screen>;
}
