import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAPTURE_TYPE_ICONS } from '../../design/icons';
import { CORNERS, LIST_GAP, SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import {
  CAPTURE_TYPE_LABELS,
  CAPTURE_TYPES,
  sumCaptureCounts,
  type CaptureCounts,
} from '../../lib/models/capture';
import { formatNumber, pluralizeNoun } from '../../lib/numbers';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

export function DigestSummary({ counts }: { counts: CaptureCounts }): ReactElement {
  const { colors } = useTheme();
  const total = sumCaptureCounts(counts);
  const largestCount = Math.max(1, ...Object.values(counts));
  return (
    <Card role="region" aria-label="Summary" style={styles.card}>
      <AppText color="supporting">
        <AppText variant="total">{formatNumber(total)}</AppText>
        {` ${pluralizeNoun(total, 'capture')} in total`}
      </AppText>
      {CAPTURE_TYPES.map((type) => (
        <View
          key={type}
          accessible
          role="group"
          aria-label={`${CAPTURE_TYPE_LABELS[type].plural} ${counts[type]}`}
          style={styles.row}
        >
          <Icon name={CAPTURE_TYPE_ICONS[type]} size="inline" color={type} />
          <AppText variant="chip" style={styles.label}>
            {CAPTURE_TYPE_LABELS[type].plural}
          </AppText>
          <View style={[styles.track, { backgroundColor: colors.selectedFill }]}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * counts[type]) / largestCount}%`, backgroundColor: colors[type] },
              ]}
            />
          </View>
          <AppText variant="rowTitle" style={styles.count}>
            {formatNumber(counts[type])}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: LIST_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flexShrink: 1, minWidth: 88 },
  track: { ...CORNERS.round, flex: 1, overflow: 'hidden' },
  bar: { ...CORNERS.round, height: 8 },
  count: { minWidth: SPACE.xl, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
