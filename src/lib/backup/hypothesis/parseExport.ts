import * as v from 'valibot';

import type { Capture } from '../../models/capture';
import { ImportRefusedError } from '../errors';
import { parseJsonBytes } from '../json';
import { convertAnnotation, type ConvertedAnnotation } from './convertAnnotation';

/** The file is parsed in one piece. */
export const MAX_HYPOTHESIS_BYTES = 50_000_000;
export const MAX_ANNOTATION_COUNT = 100_000;

const BATCH_SIZE = 100;

/** `JSONExportContent` in hypothesis/client. Its own importer also requires only this field. */
const exportSchema = v.object({ annotations: v.array(v.unknown()) });

/** An annotation that is skipped or changed. */
export interface AnnotationNotice extends ConvertedAnnotation {
  /** One-based position in the file. */
  position: number;
}

export interface HypothesisExport {
  /** Oldest first. */
  captures: Capture[];
  notices: AnnotationNotice[];
}

/** Tests the first bytes of a file, so that a truncated or oversized export is recognised too. */
export function isHypothesisExport(head: Uint8Array): boolean {
  const text = new TextDecoder().decode(head).trimStart();
  return text.startsWith('{') && /"(export_date|annotations)"\s*:/.test(text);
}

/** `onBatch` is awaited after each batch of annotations, with the fraction that the batch held. */
export async function parseHypothesisExport(
  bytes: Uint8Array,
  onBatch?: (fraction: number) => Promise<void>,
): Promise<HypothesisExport> {
  const json = parseJsonBytes(bytes, 'hypothesisMalformed');
  if (!v.is(exportSchema, json)) throw new ImportRefusedError('foreign');
  if (json.annotations.length > MAX_ANNOTATION_COUNT) {
    throw new ImportRefusedError('hypothesisTooLarge');
  }

  const capturesById = new Map<string, Capture>();
  const notices: AnnotationNotice[] = [];
  for (const [index, item] of json.annotations.entries()) {
    const position = index + 1;
    const converted = convertAnnotation(item);
    const { capture, reasons } = converted;
    if (reasons.length > 0) notices.push({ ...converted, position });
    if (capture && capture.updatedAt > (capturesById.get(capture.id)?.updatedAt ?? '')) {
      capturesById.set(capture.id, capture);
    }
    if (position % BATCH_SIZE === 0) await onBatch?.(BATCH_SIZE / json.annotations.length);
  }

  const hasAnnotation =
    capturesById.size > 0 || notices.some(({ reasons }) => !reasons.includes('malformed'));
  if (!hasAnnotation && !('export_date' in json)) throw new ImportRefusedError('foreign');

  const captures = [...capturesById.values()];
  captures.sort((first, second) => Date.parse(first.capturedAt) - Date.parse(second.capturedAt));
  return { captures, notices };
}
