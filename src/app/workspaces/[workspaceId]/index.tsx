import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BrowserScreen } from '../../../components/browser/BrowserScreen';

export default function BrowserRoute(): ReactElement {
  const { workspaceId } = useLocalSearchParams<{ workspaceId: string }>();
  return <BrowserScreen key={workspaceId} workspaceId={workspaceId} />;
}
