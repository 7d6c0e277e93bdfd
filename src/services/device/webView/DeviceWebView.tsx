import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewProps as NativeWebViewProps } from 'react-native-webview';

import { isSameUrl } from '../../../lib/navigation/compareUrls';
import { requireWebUrl } from '../../../lib/urls';
import type { WebViewProps, WebViewSource } from '../../webView';
import { createAndroidEventAdapter } from './androidEventAdapter';
import type { EventAdapter, WebViewListener } from './eventAdapter';
import { createIosEventAdapter } from './iosEventAdapter';

type NativeSource = NonNullable<NativeWebViewProps['source']>;

const FIXED_PROPS: NativeWebViewProps = {
  // The library hands every URL outside this list to another app without asking.
  originWhitelist: ['*'],
  // Android would open `target=_blank` in an invisible view that skips the scheme check.
  setSupportMultipleWindows: false,
  // The default covers the page in white during a reload, and after Stop stays there.
  renderLoading: () => <></>,

  mediaCapturePermissionGrantType: 'deny',
  fraudulentWebsiteWarningEnabled: false,
  thirdPartyCookiesEnabled: false,

  allowsInlineMediaPlayback: true,
  allowsFullscreenVideo: true,
  autoManageStatusBarEnabled: false,
  // The value of `normal`. Android's native component accepts only a number.
  decelerationRate: 0.998,
};

/** `URL` leaves these in a query. `NSURL` rejects them, and then each `%` is encoded a second time. */
const IOS_INVALID_CHARACTER_PATTERN = /[\\^`{|}]/g;

function createNativeUrl(url: string): string {
  // iOS passes a URL without a host to its file loader, which raises a native exception.
  const { href } = requireWebUrl(url);
  return Platform.OS === 'ios'
    ? href.replace(IOS_INVALID_CHARACTER_PATTERN, encodeURIComponent)
    : href;
}

function createNativeSource(source: WebViewSource): NativeSource {
  return source.kind === 'url'
    ? { uri: createNativeUrl(source.url) }
    : { html: source.html, baseUrl: createNativeUrl(source.baseUrl) };
}

interface BoundAdapter extends EventAdapter {
  /** Events are dropped while the listener is null. */
  setListener(listener: WebViewListener | null): void;
}

function createAdapter(initialSource: WebViewSource): BoundAdapter {
  let listener: WebViewListener | null = null;
  const createPlatformAdapter =
    Platform.OS === 'ios' ? createIosEventAdapter : createAndroidEventAdapter;
  const adapter = createPlatformAdapter({
    onNavigationRequest: (request) => listener?.onNavigationRequest(request) ?? false,
    onEvent: (event) => listener?.onEvent(event),
    onMessage: (data, senderUrl) => listener?.onMessage(data, senderUrl),
  });
  const initialUrl = initialSource.kind === 'url' ? initialSource.url : initialSource.baseUrl;
  adapter.expectLoad(createNativeUrl(initialUrl));
  return {
    ...adapter,
    setListener(nextListener) {
      listener = nextListener;
    },
  };
}

export function DeviceWebView({
  ref,
  initialSource,
  injectedScript,
  accessibilityLabel,
  onNavigationRequest,
  onEvent,
  onMessage,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState(() => createNativeSource(initialSource));
  const [adapter] = useState(() => createAdapter(initialSource));

  useLayoutEffect(() => {
    adapter.setListener({ onNavigationRequest, onEvent, onMessage });
    return () => adapter.setListener(null);
  }, [adapter, onEvent, onMessage, onNavigationRequest]);

  useImperativeHandle(ref, () => {
    function runCommand(command: 'goBack' | 'goForward' | 'stopLoading' | 'reload'): void {
      adapter.expectLoad(command === 'reload' ? adapter.getCommittedUrl() : null);
      webViewRef.current?.[command]();
    }

    return {
      loadUrl(url) {
        // Both platforms ignore a source that equals the current URL.
        if (isSameUrl(adapter.getCommittedUrl(), url)) return runCommand('reload');
        const urlSource = { uri: createNativeUrl(url) };
        adapter.expectLoad(urlSource.uri);
        // They also ignore an unchanged source. Alternating the default method changes it.
        setSource((previous) =>
          'method' in previous ? urlSource : { ...urlSource, method: 'GET' },
        );
      },
      goBack: () => runCommand('goBack'),
      goForward: () => runCommand('goForward'),
      reload: () => runCommand('reload'),
      stopLoading: () => runCommand('stopLoading'),
      injectJavaScript: (script) => webViewRef.current?.injectJavaScript(script),
    };
  }, [adapter]);

  const isWebsite = 'uri' in source;
  return (
    <WebView
      {...FIXED_PROPS}
      {...adapter.nativeProps}
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      allowsBackForwardNavigationGestures={isWebsite}
      // A link preview loads its target, and the app's own documents make no requests.
      allowsLinkPreview={isWebsite}
      // Android can miss the early injection, and runs the other only when loading has finished.
      injectedJavaScriptBeforeContentLoaded={injectedScript}
      injectedJavaScript={injectedScript}
      onHttpError={({ nativeEvent: { url, statusCode } }) =>
        onEvent({ kind: 'httpError', url, statusCode })
      }
    />
  );
}
