import type { ReactElement } from 'react';

import { useSource } from '../../hooks/sources/useSource';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CitationForm } from './CitationForm';

export function CitationScreen({ sourceId }: { sourceId: string }): ReactElement {
  const query = useSource(sourceId);
  return (
    <Screen>
      {query.data ? <CitationForm source={query.data} /> : <ScreenHeader title="Citation" />}
      {query.data === undefined && <QueryFallback query={query} subject="this source" />}
      {query.data === null && <EmptyState icon="book" title="This source was deleted." />}
    </Screen>
  );
}
