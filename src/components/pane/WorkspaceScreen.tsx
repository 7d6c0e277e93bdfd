import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { Screen } from '../ui/Screen';

interface WorkspaceScreenProps {
  view: ComponentType<{ workspaceId: string }>;
}

/** Shows one of the pane's views as a full screen, for the route's workspace. */
export function WorkspaceScreen({ view: WorkspaceView }: WorkspaceScreenProps): ReactElement {
  const { workspaceId } = useLocalSearchParams<{ workspaceId: string }>();
  return (
    <Screen>
      <WorkspaceView workspaceId={workspaceId} />
    </Screen>
  );
}
