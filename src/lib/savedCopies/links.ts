import * as v from 'valibot';

import { MAX_URL_LENGTH } from '../../protocol/constants';
import type { OpenLinkMessage } from '../../protocol/copyViewer';
import { parseWebUrl } from '../urls';

export const openLinkMessageSchema: v.GenericSchema<OpenLinkMessage> = v.object({
  kind: v.literal('openLink'),
  href: v.pipe(v.string(), v.maxLength(MAX_URL_LENGTH)),
});

/** Resolves a link in the copy of `pageUrl`. Returns null unless it leads to an http(s) URL. */
export function resolveCopyLink(href: string, pageUrl: string): string | null {
  try {
    return parseWebUrl(new URL(href, pageUrl).href)?.href ?? null;
  } catch {
    return null;
  }
}
