import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../design/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../design/typography';
import { useTheme } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
