export type ColorScheme = 'light' | 'dark';

export interface Palette {
  page: string;
  ink: string;
  /** Text and icons on an ink fill. */
  inverse: string;
  supporting: string;
  danger: string;
  cardFill: string;
  selectedFill: string;
  buttonFill: string;
  /** Background of a search match. */
  matchFill: string;
  hairline: string;
  strongBorder: string;
  /** Opaque surface of dialogs, sheets and toasts. */
  dialog: string;
  scrim: string;
  sheen: string;
  shadow: string;
  insight: string;
  source_fact: string;
  question: string;
  action: string;
}

export type ColorName = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    page: '#FFFFFF',
    ink: '#000000',
    inverse: '#FFFFFF',
    supporting: '#666666',
    danger: '#BE2434',
    cardFill: 'rgba(0,0,0,0.03)',
    selectedFill: 'rgba(0,0,0,0.06)',
    buttonFill: 'rgba(0,0,0,0.08)',
    matchFill: 'rgba(0,0,0,0.12)',
    hairline: 'rgba(0,0,0,0.08)',
    strongBorder: 'rgba(0,0,0,0.24)',
    dialog: '#FFFFFF',
    scrim: 'rgba(0,0,0,0.4)',
    sheen: 'rgba(255,255,255,0.9)',
    shadow: 'rgba(0,0,0,0.12)',
    insight: '#6D3FC0',
    source_fact: '#1B6B45',
    question: '#1D5FB4',
    action: '#A12A72',
  },
  dark: {
    page: '#000000',
    ink: '#FFFFFF',
    inverse: '#000000',
    supporting: '#999999',
    danger: '#FF8078',
    cardFill: 'rgba(255,255,255,0.06)',
    selectedFill: 'rgba(255,255,255,0.12)',
    buttonFill: 'rgba(255,255,255,0.14)',
    matchFill: 'rgba(255,255,255,0.24)',
    hairline: 'rgba(255,255,255,0.12)',
    strongBorder: 'rgba(255,255,255,0.32)',
    dialog: '#1C1C1E',
    scrim: 'rgba(0,0,0,0.4)',
    sheen: 'rgba(255,255,255,0.08)',
    shadow: 'rgba(0,0,0,0.3)',
    insight: '#C4A7FF',
    source_fact: '#6FD39B',
    question: '#85B8FF',
    action: '#F79ACB',
  },
};

/** Returns `hexColor`, given as `#RRGGBB`, at 12% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}
