import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SavedCopyScreen } from '../../components/savedCopies/SavedCopyScreen';

export default function SavedCopyRoute(): ReactElement {
  const { savedCopyId, captureId } = useLocalSearchParams<{
    savedCopyId: string;
    captureId?: string;
  }>();
  return <SavedCopyScreen key={savedCopyId} savedCopyId={savedCopyId} captureId={captureId} />;
}
