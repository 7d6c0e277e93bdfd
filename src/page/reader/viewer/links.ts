import { decodePathSegment } from '../../../lib/urls';
import type { OpenLinkMessage } from '../../../protocol/copyViewer';
import { postMessage } from '../../runtime';

/** Follows a link within the copy, and hands any other to the app. The view never navigates. */
export function handleLinkClick(event: MouseEvent): void {
  const href = (event.target as Element).closest('[href]')?.getAttribute('href');
  if (typeof href !== 'string') return;
  event.preventDefault();
  const target = href.startsWith('#') && document.getElementById(decodePathSegment(href.slice(1)));
  if (target) target.scrollIntoView();
  else postMessage<OpenLinkMessage>({ kind: 'openLink', href });
}
