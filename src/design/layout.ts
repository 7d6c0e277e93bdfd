import type { ViewStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const LIST_GAP = 10;
export const ROW_GAP = 12;
export const BORDER_WIDTH = 0.5;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const SPLIT_MIN_WIDTH = 768;

export const ICON_SIZE = { inline: 14, field: 16, row: 18, bar: 20, empty: 44 } as const;

export const CORNERS = {
  chip: { borderRadius: 8, borderCurve: 'continuous' },
  field: { borderRadius: 12, borderCurve: 'continuous' },
  card: { borderRadius: 16, borderCurve: 'continuous' },
  dialog: { borderRadius: 24, borderCurve: 'continuous' },
  round: { borderRadius: 999 },
} satisfies Record<string, ViewStyle>;

/** Centres content and limits its line length on wide windows. */
export const CONTENT_COLUMN: ViewStyle = { width: '100%', maxWidth: 720, alignSelf: 'center' };

/** A row in a card: a leading icon or tile, text, and a trailing control. */
export const CARD_ROW: ViewStyle = {
  minHeight: BUTTON_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  gap: ROW_GAP,
  paddingHorizontal: SPACE.md,
  paddingVertical: ROW_GAP,
};
