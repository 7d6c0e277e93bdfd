import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

const BLUR_INTENSITY = { light: 30, dark: 35 };

/** The material of toolbars: the system's glass where it exists, and a blur elsewhere. */
export function GlassSurface({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { scheme, colors } = useTheme();
  const hasSystemGlass = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();
  return (
    <View {...viewProps} style={[styles.surface, { backgroundColor: colors.cardFill }, style]}>
      {hasSystemGlass ? (
        <GlassView colorScheme={scheme} style={StyleSheet.absoluteFill} />
      ) : (
        <BlurView
          tint={scheme}
          intensity={BLUR_INTENSITY[scheme]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { overflow: 'hidden' } });
