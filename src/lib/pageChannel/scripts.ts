import { PAGE_API_NAME } from '../../protocol/constants';
import type { PageRequest } from '../../protocol/requests';

/**
 * Wraps `script` so that it runs only in a document of `origin`. A navigation can commit between
 * the app's call and its evaluation; a page cannot redefine `location`, so no code of another
 * origin runs or sees the script's data.
 */
export function restrictToOrigin(script: string, origin: string): string {
  return `if (location.origin === ${JSON.stringify(origin)}) {\n${script}\n}\ntrue;`;
}

export function createRequestScript(request: PageRequest): string {
  return `window.${PAGE_API_NAME}?.handleRequest(${JSON.stringify(request)});`;
}
