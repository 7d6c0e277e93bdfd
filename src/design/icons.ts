import type Feather from '@expo/vector-icons/Feather';

export type IconName = keyof typeof Feather.glyphMap;

export const CAPTURE_TYPE_ICONS = {
  insight: 'zap',
  source_fact: 'book-open',
  question: 'help-circle',
  action: 'check-square',
} satisfies Record<string, IconName>;
