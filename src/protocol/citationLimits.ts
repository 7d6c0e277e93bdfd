// Separate from the schema, so that a page bundle can use them without the schema library.
export const MAX_FIELD_LENGTH = 1000;
export const MAX_AUTHOR_COUNT = 3000;
