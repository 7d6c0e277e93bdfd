import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, ROW_GAP, SPACE } from '../../design/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Defaults to leaving the route. */
  onBack?(): void;
  /** Trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack = router.back,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <IconButton icon="chevron-left" label="Go back" onPress={() => onBack()} />
        <AppText
          role="heading"
          variant="sheetTitle"

          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACE.sm,
    paddingRight: ROW_GAP,
  },
  leading: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
