import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, CORNERS, SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';

const CLEAR_WHITE = 'rgba(255,255,255,0)';

interface CardProps extends ViewProps {
  isEmphasized?: boolean;
  /** False for a card of rows that bring their own padding. */
  isPadded?: boolean;
}

/** A glass card. It lies on a flat page, where a blur would change nothing, so it has none. */
export function Card({
  isEmphasized = false,
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.cardFill,
    borderColor: isEmphasized ? colors.strongBorder : colors.hairline,
  };
  return (
    <View {...viewProps} style={[styles.card, isPadded && styles.padded, surface, style]}>
      <LinearGradient colors={[colors.sheen, CLEAR_WHITE]} style={styles.sheen} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CORNERS.card, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  padded: { padding: SPACE.md },
  sheen: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
});
