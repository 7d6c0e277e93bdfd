import * as v from 'valibot';

import { MAX_QUOTE_LENGTH } from '../protocol/constants';
import { CAPTURE_TYPES, MAX_ANNOTATION_LENGTH } from './models/capture';
import { formatNumber } from './numbers';

function describeExcess({ input, requirement }: { input: string; requirement: number }): string {
  return `Too long: ${formatNumber(input.length)} of ${formatNumber(requirement)} characters`;
}

/** The editable fields of a capture. Over-long text is refused, so that a paste is never cut. */
export const captureFormSchema = v.object({
  quote: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Quote required'),
    v.maxLength(MAX_QUOTE_LENGTH, describeExcess),
  ),
  type: v.picklist(CAPTURE_TYPES),
  annotation: v.pipe(v.string(), v.trim(), v.maxLength(MAX_ANNOTATION_LENGTH, describeExcess)),
});
export type CaptureFormValues = v.InferOutput<typeof captureFormSchema>;
