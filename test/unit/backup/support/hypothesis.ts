import { readFileSync } from 'node:fs';
import path from 'node:path';

export const HYPOTHESIS_JSON = readFileSync(
  path.join(__dirname, '../../../fixtures/backup/hypothesis-export.json'),
  'utf8',
);

export function createAnnotation({ exact = 'a quote', selectors = [], ...fields } = {}) {
  return {
    id: 'annotation-1',
    created: '2026-03-02T10:20:30.123456+00:00',
    updated: '2026-03-02T10:20:30.123456+00:00',
    uri: 'https://example.org/levy',
    text: '',
    tags: [],
    document: { title: ['Levy study'] },
    target: [{ selector: [{ type: 'TextQuoteSelector', exact }, ...selectors] }],
    ...fields,
  };
}

export function encodeExport(annotations) {
  return Buffer.from(JSON.stringify({ export_date: '2026-11-30T09:15:00.000Z', annotations }));
}
