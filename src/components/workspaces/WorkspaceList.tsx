import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNERS, SPACE } from '../../design/layout';
import { useServices, useSetting, useShowToast } from '../../hooks/appContext';
import type { Query } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import { useWrite } from '../../hooks/useWrite';
import type { WorkspaceSummary } from '../../lib/models/workspace';
import { ShareWorkspaceDialog } from '../backup/ShareWorkspaceDialog';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryList } from '../ui/QueryList';
import { DeleteWorkspaceDialog } from './DeleteWorkspaceDialog';
import { WorkspaceCard, type WorkspaceCommand } from './WorkspaceCard';

const CREATE_BUTTON_SIZE = 56;

interface OpenDialog {
  command: 'share' | 'delete';
  workspace: WorkspaceSummary;
}

function openCreateSheet(): void {
  router.navigate('/workspace-name');
}

function NoWorkspaces(): ReactElement {
  return (
    <EmptyState
      icon="folder"
      title="No workspaces yet"
      message="A workspace keeps the quotes and sources of one topic together."
    >
      <Button label="Create" icon="plus" variant="solid" onPress={openCreateSheet} />
    </EmptyState>
  );
}

export function WorkspaceList({ query }: { query: Query<WorkspaceSummary[]> }): ReactElement {
  const { colors } = useTheme();
  const { repository } = useServices();
  const showToast = useShowToast();
  const runWrite = useWrite();
  const lastWorkspaceId = useSetting('lastWorkspaceId');
  const insets = useSafeAreaInsets();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const runCommand = useCallback(
    (command: WorkspaceCommand, workspace: WorkspaceSummary) => {
      switch (command) {
        case 'open':
          return router.navigate(`/workspaces/${workspace.id}`);
        case 'rename':
          return router.navigate(`/workspace-name?workspaceId=${workspace.id}`);
        case 'duplicate':
          showToast('Duplicating…', { kind: 'progress' });
          return void runWrite(async () => {
            const { name } = await repository.duplicateWorkspace(workspace.id);
            showToast(`Created “${name}”`);
          });
        default:
          return setDialog({ command, workspace });
      }
    },
    [repository, runWrite, showToast],
  );

  const createButtonStyle = {
    right: insets.right + SPACE.lg,
    bottom: insets.bottom + SPACE.lg,
    backgroundColor: colors.ink,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };
  return (
    <>
      <QueryList
        query={query}
        subject="workspaces"
        emptyState={<NoWorkspaces />}
        initialNumToRender={7}
        contentContainerStyle={{
          paddingBottom: createButtonStyle.bottom + CREATE_BUTTON_SIZE + SPACE.sm,
        }}
        renderItem={({ item }) => (
          <WorkspaceCard
            workspace={item}
            isLastOpened={item.id === lastWorkspaceId}
            onCommand={runCommand}
          />
        )}
      />
      {Boolean(query.data?.length) && (
        <IconButton
          icon="plus"
          label="Create"
          color="inverse"
          onPress={openCreateSheet}
          style={[styles.createButton, createButtonStyle]}
        />
      )}
      {dialog?.command === 'share' && (
        <ShareWorkspaceDialog workspace={dialog.workspace} onClose={() => setDialog(null)} />
      )}
      {dialog?.command === 'delete' && (
        <DeleteWorkspaceDialog workspace={dialog.workspace} onClose={() => setDialog(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  createButton: {
    ...CORNERS.round,
    position: 'absolute',
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
  },
});
