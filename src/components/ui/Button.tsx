import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { getTint, type ColorName, type Palette } from '../../design/colors';
import type { IconName } from '../../design/icons';
import { BUTTON_HEIGHT, CORNERS, MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'solid' | 'soft' | 'outline' | 'text' | 'danger' | 'dangerText';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  solid: 'inverse',
  soft: 'ink',
  outline: 'ink',
  text: 'ink',
  danger: 'danger',
  dangerText: 'danger',
};

function getSurfaceStyle(variant: ButtonVariant, colors: Palette): ViewStyle {
  switch (variant) {
    case 'solid':
      return { backgroundColor: colors.ink };
    case 'soft':
      return { backgroundColor: colors.buttonFill };
    case 'outline':
      return { borderWidth: 1, borderColor: colors.strongBorder };
    case 'danger':
      return { backgroundColor: getTint(colors.danger) };
    case 'text':
    case 'dangerText':
      return { paddingHorizontal: SPACE.sm };
  }
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 points high instead of 52. */
  isCompact?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'soft',
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, getSurfaceStyle(variant, colors), style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size="row" color={color} />}
      <AppText variant={isCompact ? 'rowTitle' : 'button'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CORNERS.card,
    minWidth: MIN_TARGET_SIZE,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  compact: { ...CORNERS.field, minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
});
