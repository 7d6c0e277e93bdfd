import { MAX_FAILURE_REASON_LENGTH } from '../../protocol/constants';
import type { PageApi, PageHandlers, PageMethod, PageRequest } from '../../protocol/requests';
import { postMessage } from './bridge';

/** Dispatches each request to its handler, and posts the result or the failure. */
export function createPageApi(): PageApi {
  const handlers: Partial<PageHandlers> = {};

  async function answerRequest<Method extends PageMethod>({
    requestId,
    method,
    params,
  }: PageRequest<Method>): Promise<void> {
    try {
      const handler: PageHandlers[Method] | undefined = handlers[method];
      if (!handler) throw new Error(`No handler is registered for ${method}`);
      postMessage({ kind: 'response', requestId, result: await handler(params) });
    } catch (error) {
      postMessage({
        kind: 'failure',
        requestId,
        reason: String(error).slice(0, MAX_FAILURE_REASON_LENGTH),
      });
    }
  }

  return {
    handleRequest: (request) => void answerRequest(request),
    registerHandlers: (addedHandlers) => void Object.assign(handlers, addedHandlers),
  };
}
