import type { PageMethod, PageRequestParams } from '../../protocol/requests';
import type { PageConnection } from './connection';

const PASSAGE_METHODS: PageMethod[] = ['getSelection', 'revealPassage', 'findText', 'moveToMatch'];

function needsPassageScript(method: PageMethod, params: PageRequestParams[PageMethod]): boolean {
  if (params && 'highlights' in params) return params.highlights.length > 0;
  return PASSAGE_METHODS.includes(method);
}

/**
 * Injects `passageScript` before the first request that it handles, so that a page which is only read
 * never evaluates the anchoring code.
 */
export function withPassageScript(
  connection: PageConnection,
  passageScript: string,
): PageConnection {
  let isInjected = false;
  return {
    ...connection,
    sendRequest(method, params, timeoutMs) {
      if (!isInjected && needsPassageScript(method, params)) {
        isInjected = true;
        connection.evaluateScript(passageScript);
      }
      return connection.sendRequest(method, params, timeoutMs);
    },
  };
}
