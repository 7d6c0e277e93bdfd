import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { CaptureDetailView } from '../../components/captures/CaptureDetailView';
import { Screen } from '../../components/ui/Screen';

export default function CaptureRoute(): ReactElement {
  const { captureId } = useLocalSearchParams<{ captureId: string }>();
  const navigation = useNavigation();
  return (
    <Screen>
      <CaptureDetailView key={captureId} captureId={captureId} onClose={navigation.goBack} />
    </Screen>
  );
}
