import type { ReactElement } from 'react';

import { CapturesView } from '../../../components/captures/CapturesView';
import { WorkspaceScreen } from '../../../components/pane/WorkspaceScreen';

export default function CapturesRoute(): ReactElement {
  return <WorkspaceScreen view={CapturesView} />;
}
