import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import type { CaptureType } from '../../lib/models/capture';

/** Sets its content beside a vertical rule in the colour of `type`. */
export function QuoteRule({
  type,
  children,
}: {
  type: CaptureType;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.rule, { borderLeftColor: colors[type] }]}>{children}</View>;
}

const styles = StyleSheet.create({ rule: { borderLeftWidth: 3, paddingLeft: SPACE.md } });
