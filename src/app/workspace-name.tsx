import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  RenameWorkspaceSheet,
  WorkspaceNameSheet,
} from '../components/workspaces/WorkspaceNameSheet';

export default function WorkspaceNameRoute(): ReactElement {
  const { workspaceId } = useLocalSearchParams<{ workspaceId?: string }>();
  return workspaceId ? (
    <RenameWorkspaceSheet workspaceId={workspaceId} />
  ) : (
    <WorkspaceNameSheet workspace={null} />
  );
}
