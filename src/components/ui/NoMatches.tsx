import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

export function NoMatches(): ReactElement {
  return <EmptyState icon="search" title="No matches" message="Try fewer or shorter words." />;
}
