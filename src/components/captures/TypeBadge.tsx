import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '../../design/colors';
import { CAPTURE_TYPE_ICONS } from '../../design/icons';
import { CORNERS, SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import { CAPTURE_TYPE_LABELS, type CaptureType } from '../../lib/models/capture';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function TypeBadge({ type }: { type: CaptureType }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[type]) }]}>
      <Icon name={CAPTURE_TYPE_ICONS[type]} size="inline" color={type} />
      <AppText variant="badge" color={type}>
        {CAPTURE_TYPE_LABELS[type].singular}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...CORNERS.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
