import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message={`Everything you saved is still on this device.\n\n${error.message}`}
      >
        <Button label="Retry" variant="outline" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
