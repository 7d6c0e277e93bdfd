import type { Sheets } from '..';

export const deviceSheets: Sheets = {
  presentation: 'formSheet',
  Frame: ({ children }) => children,
};
