import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/appContext';
import { useCopyAppearance } from '../../hooks/sources/useCopyAppearance';
import { useTheme } from '../../hooks/useTheme';
import type { SavedCopy } from '../../lib/models/savedCopy';
import { createCopyViewerHost } from '../../lib/store/copyViewerHost';
import type { DocumentStore } from '../../lib/store/document';
import { COPY_VIEWER_URL, createAppearanceScript } from '../../protocol/copyViewer';
import { readCopyHtml } from '../../workflows/sources/copyFiles';

interface HtmlCopyViewProps {
  copy: SavedCopy;
  documentStore: DocumentStore;
  onOpenLink(href: string): void;
  /** `reason` is shown to the user. */
  onError(reason: string): void;
}

/** Shows an HTML copy and opens it in `documentStore`. All props but `onError` are read on mount. */
export function HtmlCopyView({
  copy,
  documentStore,
  onOpenLink,
  onError,
}: HtmlCopyViewProps): ReactElement {
  const { WebView, archive, createId } = useServices();
  const { colors } = useTheme();
  const appearance = useCopyAppearance();
  const connection = useStore(documentStore, ({ document }) => document?.connection);
  const [{ attachWebView, receiveMessage, close }] = useState(() =>
    createCopyViewerHost(copy, documentStore, onOpenLink),
  );
  const [viewerHtml, setViewerHtml] = useState<string | null>(null);

  const loadViewer = useEffectEvent(() => {
    Promise.all([
      readCopyHtml(archive, copy.fileId),
      import('../../lib/savedCopies/viewerDocument'),
    ])
      .then(([html, { createViewerDocument }]) =>
        createViewerDocument({ html, title: copy.title, appearance }, createId()),
      )
      .then(setViewerHtml, () =>
        onError('Its file is missing or damaged. Your captures are not affected.'),
      );
  });
  useEffect(() => {
    loadViewer();
    return close;
  }, [close]);

  useEffect(() => {
    connection?.evaluateScript(createAppearanceScript(appearance));
  }, [appearance, connection]);

  return (
    <View style={styles.fill}>
      {viewerHtml !== null && (
        <WebView
          ref={attachWebView}
          initialSource={{ kind: 'html', html: viewerHtml, baseUrl: COPY_VIEWER_URL }}
          accessibilityLabel="Web page"
          onNavigationRequest={() => false}
          onEvent={({ kind }) =>
            kind === 'rendererGone' && onError('The viewer stopped unexpectedly.')
          }
          onMessage={receiveMessage}
        />
      )}
      {!connection && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading"
          color={colors.supporting}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
