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

// Padding stands in for `gap`, and the width is just under half, so that two cells share a line
// despite rounding.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -LIST_GAP / 2 },
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: LIST_GAP / 2 },
});
