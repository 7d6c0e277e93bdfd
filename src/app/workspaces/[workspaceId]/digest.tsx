import type { ReactElement } from 'react';

import { DigestView } from '../../../components/digest/DigestView';
import { WorkspaceScreen } from '../../../components/pane/WorkspaceScreen';

export default function DigestRoute(): ReactElement {
  return <WorkspaceScreen view={DigestView} />;
}
