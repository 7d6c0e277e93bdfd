import { toByteArray } from 'base64-js';

import { PDF_COMMAND_HANDLER_NAME } from '../../protocol/pdfConstants';
import type { PdfCommand, PdfMessage, PdfResource } from '../../protocol/pdfViewer';
import { postMessage } from '../runtime';

type CommandOfKind<Kind> = Extract<PdfCommand, { kind: Kind }>;

const commandEvents = new EventTarget();
const readResolvers = new Map<number, (base64: string | null) => void>();
let readCount = 0;

export function postPdfMessage(message: PdfMessage): void {
  postMessage<PdfMessage>(message);
}

export function addCommandListener<Kind extends PdfCommand['kind']>(
  kind: Kind,
  listener: (command: CommandOfKind<Kind>) => void,
): void {
  commandEvents.addEventListener(kind, (event) => listener((event as CustomEvent).detail));
}

/** Defines the global through which the app sends commands. */
export function installCommandHandler(): void {
  Object.defineProperty(window, PDF_COMMAND_HANDLER_NAME, {
    value(command: PdfCommand): void {
      commandEvents.dispatchEvent(new CustomEvent(command.kind, { detail: command }));
    },
  });
  addCommandListener('data', ({ readId, base64 }) => readResolvers.get(readId)?.(base64));
}

/** Reads a bundled asset, or part of an archive file, from the app. */
export async function readResource(resource: PdfResource): Promise<Uint8Array<ArrayBuffer>> {
  const readId = ++readCount;
  const base64 = await new Promise<string | null>((resolve) => {
    readResolvers.set(readId, resolve);
    postPdfMessage({ kind: 'pdfRead', readId, resource });
  });
  readResolvers.delete(readId);
  if (base64 === null) throw new Error(`The app cannot read ${JSON.stringify(resource)}`);
  return toByteArray(base64) as Uint8Array<ArrayBuffer>;
}
