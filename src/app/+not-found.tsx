import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <EmptyState icon="map" title="Nothing here" message="This screen doesn't exist.">
        <Button label="Go to Workspaces" variant="outline" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
