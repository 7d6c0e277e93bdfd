import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from '../../design/icons';
import { LIST_GAP, SPACE } from '../../design/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when large text does not fit. Also the layout of error pages. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size="empty" color="supporting" />
      <AppText role="heading" variant="emptyTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message && (
        <AppText color="supporting" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingBottom: 2 * SPACE.xxl,
  },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
  title: { marginTop: SPACE.sm },
  actions: { minWidth: 160, maxWidth: '100%', gap: LIST_GAP, marginTop: SPACE.md },
});
