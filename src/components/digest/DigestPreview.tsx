import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import { usePagedList } from '../../hooks/usePagedList';
import type { DigestEntry, DigestOptions } from '../../lib/digest/entries';
import { formatEntry, QUOTE_PREFIX } from '../../lib/digest/formatDigest';
import { loadDigestPage, type DigestRequest } from '../../workflows/digest';
import { QueryList } from '../ui/QueryList';
import { QuoteRule } from '../ui/QuoteRule';
import { QuoteText } from '../ui/QuoteText';
import { DigestSummary } from './DigestSummary';
import { MarkdownBlock } from './MarkdownBlock';

interface EntryPreviewProps {
  entry: DigestEntry;
  options: DigestOptions;
}

const EntryPreview = memo(function EntryPreview({
  entry,
  options,
}: EntryPreviewProps): ReactElement {
  const openInBrowser = useOpenInBrowser();
  const capture = entry.kind === 'capture' ? entry.capture : null;
  // Each block is parsed alone, so no link definition can reach it.
  const blocks = formatEntry(entry, { ...options, hasLinkDefinitions: false });

  function openSource(): void {
    if (capture) openInBrowser({ workspaceId: capture.workspaceId, url: capture.pageUrl, capture });
  }

  return (
    <View style={[styles.entry, capture && styles.capture]}>
      {blocks.map((block, index) =>
        // A quote bypasses the Markdown parser, which would drop characters that look like markup.
        capture && block.startsWith(QUOTE_PREFIX) ? (
          <QuoteRule key={index} type={capture.type}>
            <QuoteText quote={capture.quote} variant="listQuote" />
          </QuoteRule>
        ) : (
          <MarkdownBlock key={index} markdown={block} onLinkPress={openSource} />
        ),
      )}
    </View>
  );
});

export function DigestPreview({ request }: { request: DigestRequest }): ReactElement {
  const { repository } = useServices();
  // Capture changes arrive as a new `request`; source changes affect only the references.
  const entries = usePagedList(
    'sources',
    useCallback(
      (pagination) => loadDigestPage(repository, request, pagination),
      [repository, request],
    ),
  );
  return (
    <QueryList
      query={entries}
      subject="the digest"
      emptyState={null}
      initialNumToRender={4}
      ListHeaderComponent={<DigestSummary counts={request.counts} />}
      renderItem={({ item }) => <EntryPreview entry={item} options={request.options} />}
    />
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACE.sm, paddingBottom: SPACE.md },
  capture: { paddingBottom: SPACE.lg },
});
