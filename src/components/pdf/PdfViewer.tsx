import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/appContext';
import { usePdfViewer } from '../../hooks/pdf/usePdfViewer';
import type { WebViewEvent } from '../../lib/navigation/events';
import type { DocumentStore } from '../../lib/store/document';
import type { PdfSource, PdfViewEvent } from '../../lib/store/pdfViewer';
import { NoticeStrip } from '../ui/NoticeStrip';
import { PageControls } from './PageControls';
import { PasswordForm } from './PasswordForm';

export interface PdfViewProps {
  workspaceId: string;
  /** Read on mount, except that a change of the requested page scrolls to it. */
  source: PdfSource;
  documentStore: DocumentStore;
  onEvent(event: PdfViewEvent): void;
}

interface PdfViewerProps extends PdfViewProps {
  onRendererGone(): void;
}

/** One web view with its native controls. */
export function PdfViewer({
  onEvent,
  onRendererGone,
  ...viewerOptions
}: PdfViewerProps): ReactElement {
  const { WebView } = useServices();
  const store = usePdfViewer(viewerOptions, onEvent);
  const webViewSource = useStore(store, (state) => state.webViewSource);
  const passwordRequest = useStore(store, (state) => state.passwordRequest);
  const isInterrupted = useStore(store, (state) => state.isInterrupted);
  const { attachWebView, receiveMessage, sendCommand } = store.getState();

  function handleWebViewEvent({ kind }: WebViewEvent): void {
    if (kind === 'rendererGone') onRendererGone();
  }

  return (
    <View style={styles.fill}>
      <View collapsable={false} style={styles.fill} aria-hidden={passwordRequest !== null}>
        {webViewSource && (
          <WebView
            ref={attachWebView}
            initialSource={webViewSource}
            accessibilityLabel="Web page"
            onNavigationRequest={() => false}
            onEvent={handleWebViewEvent}
            onMessage={receiveMessage}
          />
        )}
      </View>
      {isInterrupted && (
        <NoticeStrip icon="alert-circle" message="Some pages of this PDF haven't loaded." />
      )}
      <PageControls store={store} />
      {passwordRequest && (
        <PasswordForm
          request={passwordRequest}
          onSubmit={(password) => sendCommand({ kind: 'password', password })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
