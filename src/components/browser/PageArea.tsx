import { lazy, memo, Suspense, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { PAGE_SCRIPT } from '../../generated/pageScript';
import { useServices } from '../../hooks/appContext';
import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import type { Overlay } from '../../lib/store/browser/state';
import { BackSwipeArea } from './BackSwipeArea';
import { LoadErrorPage } from './LoadErrorPage';
import { OpaqueLayer } from './OpaqueLayer';
import { StartPage } from './StartPage';

const PdfView = lazy(async () => ({ default: (await import('../pdf/PdfView')).PdfView }));

const PageWebView = memo(function PageWebView(): ReactElement | null {
  const { WebView } = useServices();
  const { pageView, decideNavigation } = useBrowser();
  const { attachWebView, handleEvent, receiveMessage } = pageView;
  const mount = useBrowserState((state) => state.webView);
  if (!mount) return null;
  return (
    <WebView
      key={mount.key}
      ref={attachWebView}
      initialSource={{ kind: 'url', url: mount.initialUrl }}
      injectedScript={PAGE_SCRIPT}
      accessibilityLabel="Web page"
      onNavigationRequest={decideNavigation}
      onEvent={handleEvent}
      onMessage={receiveMessage}
    />
  );
});

function OverlayContent({ overlay }: { overlay: Overlay }): ReactElement {
  const { workspaceId, documentStore, handlePdfEvent } = useBrowser();
  if (overlay.kind === 'start') return <StartPage />;
  if (overlay.kind === 'error') return <LoadErrorPage url={overlay.url} reason={overlay.reason} />;
  return (
    <Suspense>
      <PdfView
        key={overlay.key}
        workspaceId={workspaceId}
        source={overlay.source}
        documentStore={documentStore}
        onEvent={(event) => handlePdfEvent(overlay.key, event)}
      />
    </Suspense>
  );
}

/** The web view, and above it the start screen, the error page or a PDF. */
export const PageArea = memo(function PageArea(): ReactElement {
  const overlay = useBrowserState((state) => state.overlay);
  return (
    <>
      {/* A view that React Native flattened would be recreated when `aria-hidden` changes. */}
      <View collapsable={false} style={styles.fill} aria-hidden={overlay !== null}>
        {/* Android's edge-to-edge window keeps its size. WKWebView avoids the keyboard itself. */}
        <KeyboardAvoidingView
          enabled={Platform.OS === 'android'}
          behavior="padding"
          automaticOffset
          style={styles.fill}
        >
          <PageWebView />
        </KeyboardAvoidingView>
      </View>
      {overlay && (
        <OpaqueLayer>
          <OverlayContent overlay={overlay} />
          {Platform.OS === 'ios' && <BackSwipeArea />}
        </OpaqueLayer>
      )}
    </>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
