import type { NavigationRequest } from './events';

const TOP_FRAME_SCHEME_PATTERN = /^(https?|about):/i;
/** Pages build frames from their own data with `blob:` and `data:` URLs. */
const SUBFRAME_SCHEME_PATTERN = /^(https?|about|blob|data):/i;

export function hasAllowedScheme({ url, isTopFrame }: NavigationRequest): boolean {
  return (isTopFrame ? TOP_FRAME_SCHEME_PATTERN : SUBFRAME_SCHEME_PATTERN).test(url);
}
