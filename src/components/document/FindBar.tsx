import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACE } from '../../design/layout';
import { useFindInPage } from '../../hooks/document/useFindInPage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PageConnection } from '../../lib/pageChannel/connection';
import type { DocumentStore } from '../../lib/store/document';
import { MAX_FIND_QUERY_LENGTH } from '../../protocol/constants';
import type { FindResult } from '../../protocol/requests';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

function formatResult(result: FindResult | null): string {
  if (!result) return '';
  return result.matchCount > 0 ? `${result.activeIndex + 1} of ${result.matchCount}` : 'No matches';
}

interface FindControlsProps {
  connection: PageConnection;
  onClose(): void;
}

function FindControls({ connection, onClose }: FindControlsProps): ReactElement {
  const [query, setQuery] = useState('');
  const { result, moveToMatch } = useFindInPage(connection, query);
  const status = formatResult(result);
  const hasMatches = Boolean(result?.matchCount);
  useAnnouncement(status);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label="Find in page"
          value={query}
          onChangeText={setQuery}
          autoFocus
          maxLength={MAX_FIND_QUERY_LENGTH}
          trailing={
            <AppText role="status" variant="caption" color="supporting" style={styles.status}>
              {status}
            </AppText>
          }
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          disabled={!hasMatches}
          onPress={() => moveToMatch({ direction: 'previous' })}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          disabled={!hasMatches}
          onPress={() => moveToMatch({ direction: 'next' })}
        />
        <IconButton icon="x" label="Close find" onPress={onClose} />
      </View>
    </View>
  );
}

export function FindBar({ documentStore }: { documentStore: DocumentStore }): ReactElement | null {
  const connection = useStore(documentStore, ({ isFindOpen, document }) =>
    isFindOpen ? document?.connection : undefined,
  );
  if (!connection) return null;
  return (
    <FindControls
      connection={connection}
      onClose={() => documentStore.setState({ isFindOpen: false })}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  field: { flexGrow: 1, flexBasis: 170 },
  status: { paddingRight: SPACE.sm },
  buttons: { flexDirection: 'row' },
});
