import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../design/colors';
import type { IconName } from '../../design/icons';
import { MIN_TARGET_SIZE } from '../../design/layout';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'ink',
  style,
  children,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={touchableProps.disabled ? 'supporting' : color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
