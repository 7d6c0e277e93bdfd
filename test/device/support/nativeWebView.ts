import { act, screen } from '@testing-library/react-native';

import { dispatchCommand, webViewModule } from './nativeCalls';

export type NativeWebView = ReturnType<typeof getNativeWebView>;

export function listNativeWebViews() {
  return screen.UNSAFE_root.findAll((node) => String(node.type) === 'RNCWebView');
}

/** Returns the native side of a mounted react-native-webview, by default the topmost one. */
export function getNativeWebView(index = -1) {
  const element = listNativeWebViews().at(index);
  if (!element) throw new Error(`No RNCWebView is mounted at index ${index}`);
  const { instance } = element.parent!;

  function emitEvent(handlerName: string, nativeEvent: object) {
    let isDefaultPrevented = false;
    act(() => {
      element!.props[handlerName]({
        nativeEvent,
        persist() {},
        preventDefault: () => (isDefaultPrevented = true),
        isDefaultPrevented: () => isDefaultPrevented,
      });
    });
  }

  /** Returns the app's synchronous answer. */
  function askPermission(request: object): boolean {
    const answerRequest = webViewModule.shouldStartLoadWithLockIdentifier.mockClear();
    emitEvent('onShouldStartLoadWithRequest', { lockIdentifier: 1, ...request });
    return answerRequest.mock.calls[0][0];
  }

  function listCalls() {
    return dispatchCommand.mock.calls.filter(([target]) => target === instance);
  }

  return {
    instance,
    emitEvent,
    askPermission,
    getProps: () => element.props,
    /** Names of the commands received, except `injectJavaScript`. */
    listCommands: (): string[] =>
      listCalls()
        .map(([, name]) => name)
        .filter((name) => name !== 'injectJavaScript'),
    listInjectedScripts: (): string[] =>
      listCalls()
        .filter(([, name]) => name === 'injectJavaScript')
        .map(([, , [script]]) => script),
  };
}
