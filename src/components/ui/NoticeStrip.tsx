import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../design/icons';
import { SPACE } from '../../design/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeStripProps {
  icon: IconName;
  message: string;
  /** Compact text buttons. */
  children?: ReactNode;
}

/** The slim status line above a document's toolbar. */
export function NoticeStrip({ icon, message, children }: NoticeStripProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.strip, { backgroundColor: colors.selectedFill }]}>
      <View role="status" style={styles.status}>
        <Icon name={icon} size="inline" color="supporting" />
        <AppText variant="detail" color="supporting" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACE.sm,
  },
  status: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  message: { flex: 1 },
});
