import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CAPTURE_TYPE_ICONS } from '../../design/icons';
import { CORNERS, LIST_GAP, SPACE } from '../../design/layout';
import { useIsTextLarge } from '../../hooks/useLayout';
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

const LABEL_WIDTH = 84;
const DIGIT_WIDTH = 10;

export function DigestSummary({ counts }: { counts: CaptureCounts }): ReactElement {
  const { colors } = useTheme();
  const total = sumCaptureCounts(counts);
  const largestCount = Math.max(1, ...Object.values(counts));
  const hasBars = !useIsTextLarge();
  // Equal column widths give the four bars one scale.
  const { fontScale } = useWindowDimensions();
  const labelStyle = hasBars ? { minWidth: LABEL_WIDTH * fontScale } : { flex: 1 };
  const countWidth = formatNumber(largestCount).length * DIGIT_WIDTH * fontScale;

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
          <AppText variant="chip" style={labelStyle}>
            {CAPTURE_TYPE_LABELS[type].plural}
          </AppText>
          {hasBars && (
            <View style={[styles.track, { backgroundColor: colors.selectedFill }]}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * counts[type]) / largestCount}%`,
                    backgroundColor: colors[type],
                  },
                ]}
              />
            </View>
          )}
          <AppText variant="rowTitle" style={[styles.count, { minWidth: countWidth }]}>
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
  track: { ...CORNERS.round, flex: 1, overflow: 'hidden' },
  bar: { ...CORNERS.round, height: 8 },
  count: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
