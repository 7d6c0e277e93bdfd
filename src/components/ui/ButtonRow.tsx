import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIST_GAP } from '../../design/layout';

/** Lays controls side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: LIST_GAP },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
