import { useMemo } from 'react';

import type { CopyAppearance } from '../../protocol/copyViewer';
import { useSetting } from '../appContext';
import { useTheme } from '../useTheme';

export function useCopyAppearance(): CopyAppearance {
  const { scheme, colors } = useTheme();
  const fontSize = useSetting('readerFontSize');
  return useMemo(
    () => ({
      fontSize: `${fontSize}px`,
      colorScheme: scheme,
      page: colors.page,
      ink: colors.ink,
      supporting: colors.supporting,
      fill: colors.selectedFill,
      border: colors.strongBorder,
    }),
    [colors, fontSize, scheme],
  );
}
