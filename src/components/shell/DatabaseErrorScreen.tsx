import type { ReactElement } from 'react';

import { NewerDatabaseError } from '../../services/repository/errors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

function describeError(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'It was saved by a newer version of Ibid. Update the app to open it.';
  }
  return error instanceof Error ? error.message : String(error);
}

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="database"
        title="Couldn't open your research"
        message={`${describeError(error)}\n\nNothing has been deleted.`}
      >
        <Button label="Retry" variant="outline" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
