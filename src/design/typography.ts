import type { TextStyle } from 'react-native';

export const SERIF_FONT = 'SourceSerif4_400Regular';
export const MONO_FONT = 'JetBrainsMono_400Regular';

export const TEXT_STYLES = {
  screenTitle: { fontSize: 32, lineHeight: 40, fontWeight: '300', letterSpacing: -0.5 },
  sheetTitle: { fontSize: 28, lineHeight: 35, fontWeight: '300', letterSpacing: -0.3 },
  total: { fontSize: 28, lineHeight: 34, fontWeight: '700', fontVariant: ['tabular-nums'] },
  emptyTitle: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  dialogTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  /** For `TextInput`, where a line height misaligns single-line text on iOS. */
  input: { fontSize: 15 },
  detail: { fontSize: 13, lineHeight: 18 },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  sectionLabel: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  counter: { fontSize: 11, lineHeight: 14, fontWeight: '600', fontVariant: ['tabular-nums'] },
  fileName: { fontSize: 12, lineHeight: 16, fontFamily: MONO_FONT },
  listQuote: { fontSize: 17, lineHeight: 25, fontFamily: SERIF_FONT },
  sheetQuote: { fontSize: 19, lineHeight: 28, fontFamily: SERIF_FONT },
  detailQuote: { fontSize: 21, lineHeight: 31, fontFamily: SERIF_FONT },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Titles start large, so they follow the system's text size only this far, as native titles do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.25,
  sheetTitle: 1.35,
  total: 1.5,
  emptyTitle: 1.7,
  dialogTitle: 1.7,
};
