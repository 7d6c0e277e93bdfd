import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Covers its earlier siblings in the page colour. */
export function OpaqueLayer({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }, style]}
    />
  );
}
