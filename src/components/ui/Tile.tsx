import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNERS } from '../../design/layout';
import { useIsTextLarge } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';

/** The decorative square that leads a row and holds an icon or an initial. */
export function Tile({
  size,
  children,
}: {
  size: 36 | 44;
  children: ReactNode;
}): ReactElement | null {
  const { colors } = useTheme();
  if (useIsTextLarge()) return null;
  const surface = { minWidth: size, minHeight: size, backgroundColor: colors.selectedFill };
  return (
    <View aria-hidden style={[styles.tile, surface]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...CORNERS.field, alignItems: 'center', justifyContent: 'center' },
});
