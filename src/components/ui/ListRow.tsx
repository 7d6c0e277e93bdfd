import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../design/icons';
import { CARD_ROW } from '../../design/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon?: IconName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
  /** A chevron, switch or spinner. */
  trailing?: ReactNode;
}

/** A tappable row inside a `RowGroup`. */
export function ListRow({
  icon,
  title,
  detail,
  isDestructive = false,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'ink';
  return (
    <Touchable feedback="row" {...touchableProps} style={styles.row}>
      {icon && <Icon name={icon} size="row" color={color} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={color}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="detail" color="supporting">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: CARD_ROW,
  text: { flex: 1, gap: 2 },
});
