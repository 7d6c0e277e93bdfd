import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACE } from '../../design/layout';
import { useServices, useSetting } from '../../hooks/appContext';
import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import { PICK_PDF_LABEL, usePickPdf } from '../../hooks/browser/usePickPdf';
import { useQuery } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import { parseWorkIdentifier } from '../../lib/address/identifiers';
import { resolveAddress } from '../../lib/address/resolveAddress';
import { UNSUPPORTED_LINK_MESSAGE } from '../../lib/messages';
import { decodePathSegment, formatUrl, getDomain } from '../../lib/urls';
import { ErrorText } from '../ui/ErrorText';
import { FormScrollView } from '../ui/FormScrollView';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { DestinationRow } from './DestinationRow';
import { OpaqueLayer } from './OpaqueLayer';

const MAX_SUGGESTION_COUNT = 6;

function PageActions(): ReactElement {
  const { colors } = useTheme();
  const { store, documentStore } = useBrowser();
  const hasDocument = useStore(documentStore, (state) => state.document !== null);
  const { isPicking, pickPdf } = usePickPdf();

  function openFind(): void {
    store.setState({ addressDraft: null });
    documentStore.setState({ isFindOpen: true });
  }

  return (
    <RowGroup>
      {hasDocument && <ListRow icon="search" title="Find in page" onPress={openFind} />}
      <ListRow
        icon="file-plus"
        title={PICK_PDF_LABEL}
        disabled={isPicking}
        trailing={isPicking && <ActivityIndicator color={colors.supporting} aria-hidden />}
        onPress={() => void pickPdf()}
      />
    </RowGroup>
  );
}

/** The work that the text identifies, if any, and what submitting the text would open. */
function TypedDestinations({ searchText }: { searchText: string }): ReactElement | null {
  const address = resolveAddress(searchText, useSetting('searchEngine'));
  const work = parseWorkIdentifier(searchText);
  if (!('url' in address)) return null;
  return (
    <RowGroup>
      {work && (
        <DestinationRow
          icon="book"
          title={`Open ${work.registry} ${work.identifier}`}
          detail={getDomain(work.url)}
          url={work.url}
        />
      )}
      <DestinationRow
        icon={address.kind === 'search' ? 'search' : 'globe'}
        title={searchText}
        detail={
          address.kind === 'search' ? `Search ${getDomain(address.url)}` : 'Open this address'
        }
        url={address.url}
      />
    </RowGroup>
  );
}

function TrailSuggestions({ searchText }: { searchText: string }): ReactElement | null {
  const { repository } = useServices();
  const { workspaceId } = useBrowser();
  const entries = useQuery(
    'trail',
    useCallback(
      () => repository.listTrail(workspaceId, searchText, MAX_SUGGESTION_COUNT),
      [repository, searchText, workspaceId],
    ),
  ).data;
  if (!entries?.length) return null;
  return (
    <Section label="From your trail">
      <RowGroup>
        {entries.map(({ id, title, url, visitedUrl }) => (
          <DestinationRow
            key={id}
            icon="clock"
            title={title || getDomain(url)}
            detail={decodePathSegment(formatUrl(url).replace(/^https?:\/\/(www\.)?/, ''))}
            url={visitedUrl}
            searchText={searchText}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Covers the page while the address is being edited. Everything in it comes from the device. */
export function AddressPanel(): ReactElement {
  const searchText = useBrowserState(({ addressDraft, url }) =>
    addressDraft === formatUrl(url) ? '' : (addressDraft ?? '').trim(),
  );
  const isRefused = useBrowserState((state) => state.refusedAddress === state.addressDraft);
  return (
    <OpaqueLayer role="region" aria-label="Suggestions" style={styles.panel}>
      <FormScrollView>
        {/* The keyboard would cover a toast. */}
        {isRefused && <ErrorText message={UNSUPPORTED_LINK_MESSAGE} />}
        {searchText === '' ? <PageActions /> : <TypedDestinations searchText={searchText} />}
        <TrailSuggestions searchText={searchText} />
      </FormScrollView>
    </OpaqueLayer>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: SPACE.sm } });
