import type { ReactElement } from 'react';

import { ImportFlow } from '../components/backup/ImportFlow';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';

export default function ImportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Import" />
      <ImportFlow />
    </Screen>
  );
}
