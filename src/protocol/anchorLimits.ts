// Kept apart from the schema, so that a page bundle can use them without the schema library.

export const COMPETING_CONTEXT_LENGTH = 16;
export const MAX_COMPETING_CONTEXT_COUNT = 6;
