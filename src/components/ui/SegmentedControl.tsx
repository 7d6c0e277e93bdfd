import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, CORNERS, MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  /** `tablist` when the segments switch views. */
  role?: 'radiogroup' | 'tablist';
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  role = 'radiogroup',
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const selectedStyle = { backgroundColor: colors.selectedFill, borderColor: colors.hairline };

  return (
    <View role={role} aria-label={label} style={styles.control}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            {...(role === 'tablist'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => {
              haptics.signalSelection();
              onChange(segment.value);
            }}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText variant="chip" color={isSelected ? 'ink' : 'supporting'}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    ...CORNERS.field,
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
});
