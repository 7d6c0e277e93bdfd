import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

import { MONO_FONT, SERIF_FONT } from './typography';

/** Importing each weight by its own path keeps the other weights out of the app. */
export const FONT_SOURCES: Record<string, FontSource> = {
  [SERIF_FONT]: SourceSerif4_400Regular,
  [MONO_FONT]: JetBrainsMono_400Regular,
  ...Feather.font,
};
