import type { ReactElement } from 'react';

import { TrailView } from '../../../components/trail/TrailView';
import { WorkspaceScreen } from '../../../components/pane/WorkspaceScreen';

export default function TrailRoute(): ReactElement {
  return <WorkspaceScreen view={TrailView} />;
}
