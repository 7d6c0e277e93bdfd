import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_GAP } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { usePagedList } from '../../hooks/usePagedList';
import type { Pagination } from '../../services/repository/pagination';
import { EmptyState } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SourceCard } from './SourceCard';
import { SourceExportBar } from './SourceExportBar';

export function SourcesView({ workspaceId }: { workspaceId: string }): ReactElement {
  const { repository } = useServices();
  const sources = usePagedList(
    'sources',
    useCallback(
      (pagination: Pagination) => repository.listSources(workspaceId, pagination),
      [repository, workspaceId],
    ),
  );

  return (
    <>
      <ScreenHeader title="Sources" />
      <QueryList
        query={sources}
        subject="sources"
        renderItem={({ item }) => <SourceCard source={item} />}
        contentContainerStyle={styles.list}
        emptyState={
          <EmptyState
            icon="book"
            title="No sources yet"
            message="Each page you capture a quote from is listed here, ready to cite."
          />
        }
      />
      {Boolean(sources.data?.length) && <SourceExportBar workspaceId={workspaceId} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: LIST_GAP } });
