import type { OpenLinkMessage } from '../../../protocol/copyViewer';
import { postMessage } from '../../runtime';

/** Follows a link within the copy, and hands any other to the app. The view never navigates. */
export function handleLinkClick(event: MouseEvent): void {
  const href = (event.target as Element).closest('[href]')?.getAttribute('href');
  if (typeof href !== 'string') return;
  event.preventDefault();
  const target = [...document.querySelectorAll('[id]')].find(
    ({ id }) => href === `#${id}` || href === `#${encodeURI(id)}`,
  );
  if (target) target.scrollIntoView();
  else postMessage<OpenLinkMessage>({ kind: 'openLink', href });
}
