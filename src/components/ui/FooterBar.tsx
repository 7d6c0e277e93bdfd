import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, ROW_GAP, SPACE } from '../../design/layout';
import { useGutter } from '../../hooks/useLayout';
import { Divider } from './Divider';

/** Actions pinned to the bottom of a screen or pane, clear of the home indicator. */
export function FooterBar({ children }: { children: ReactNode }): ReactElement {
  const paddingHorizontal = useGutter();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, ROW_GAP);
  return (
    <View>
      <Divider />
      <View style={[styles.content, { paddingHorizontal, paddingBottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACE.sm, paddingTop: ROW_GAP },
});
