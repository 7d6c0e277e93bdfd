import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getTint } from '../../design/colors';
import { BORDER_WIDTH, CONTENT_COLUMN, CORNERS, MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useGutter } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import {
  CAPTURE_TYPE_LABELS,
  CAPTURE_TYPES,
  sumCaptureCounts,
  type CaptureCounts,
  type CaptureType,
} from '../../lib/models/capture';
import { formatNumber } from '../../lib/numbers';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface TypeFilterProps {
  counts: CaptureCounts;
  /** Null is "All". */
  value: CaptureType | null;
  onChange(type: CaptureType | null): void;
}

export const TypeFilter = memo(function TypeFilter({
  counts,
  value,
  onChange,
}: TypeFilterProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const gutter = useGutter();

  function renderChip(type: CaptureType | null): ReactElement {
    const isSelected = type === value;
    const color = isSelected ? (type ?? 'ink') : 'supporting';
    const label = type ? CAPTURE_TYPE_LABELS[type].singular : 'All';
    const count = type ? counts[type] : sumCaptureCounts(counts);
    const surface = isSelected
      ? { backgroundColor: getTint(colors[color]), borderColor: colors[color] }
      : { backgroundColor: colors.cardFill, borderColor: colors.hairline };
    return (
      <Touchable
        key={label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          haptics.signalSelection();
          onChange(type);
        }}
        style={styles.target}
      >
        <View style={[styles.chip, surface]}>
          <AppText variant="chip" color={color}>{`${label} ${formatNumber(count)}`}</AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Filter by type" style={CONTENT_COLUMN}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: gutter }}
      >
        {[null, ...CAPTURE_TYPES].map(renderChip)}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: { ...CORNERS.chip, paddingHorizontal: 14, paddingVertical: 6, borderWidth: BORDER_WIDTH },
});
