/** In UTF-16 code units. A part of this length is parsed and merged without a visible pause. */
const MAX_PART_LENGTH = 1_000_000;

/** Returns `records` as JSON arrays. Only an array of one record can exceed `MAX_PART_LENGTH`. */
export function serializeRecords(records: unknown[]): string[] {
  if (records.length === 0) return [];
  const json = JSON.stringify(records);
  if (json.length <= MAX_PART_LENGTH || records.length === 1) return [json];
  const middleIndex = Math.ceil(records.length / 2);
  return [records.slice(0, middleIndex), records.slice(middleIndex)].flatMap(serializeRecords);
}
