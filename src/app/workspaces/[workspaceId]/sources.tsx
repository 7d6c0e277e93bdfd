import type { ReactElement } from 'react';

import { WorkspaceScreen } from '../../../components/pane/WorkspaceScreen';
import { SourcesView } from '../../../components/sources/SourcesView';

export default function SourcesRoute(): ReactElement {
  return <WorkspaceScreen view={SourcesView} />;
}
