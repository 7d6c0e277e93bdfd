import * as v from 'valibot';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
