// Kept apart from the schema, so that a page bundle can use them without the schema library.

export const RIVAL_CONTEXT_LENGTH = 16;
export const MAX_RIVAL_CONTEXT_COUNT = 6;
