import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import type { ColorName } from '../../design/colors';
import type { IconName } from '../../design/icons';
import { ICON_SIZE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 'bar', color = 'ink' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather name={name} size={ICON_SIZE[size]} color={colors[color]} aria-hidden />;
}
