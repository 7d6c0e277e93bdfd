import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getTint } from '../../design/colors';
import { CAPTURE_TYPE_ICONS } from '../../design/icons';
import { CORNERS, MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useTheme } from '../../hooks/useTheme';
import type { CaptureFormValues } from '../../lib/captureForm';
import { CAPTURE_TYPE_LABELS, CAPTURE_TYPES } from '../../lib/models/capture';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TypeSelector({ control }: { control: Control<CaptureFormValues> }): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { field } = useController({ control, name: 'type' });

  return (
    <View role="radiogroup" aria-label="Type">
      <ButtonRow>
        {CAPTURE_TYPES.map((type) => {
          const isSelected = type === field.value;
          const color = isSelected ? type : 'supporting';
          const surface = isSelected
            ? { backgroundColor: getTint(colors[type]), borderColor: colors[type] }
            : { backgroundColor: colors.cardFill, borderColor: colors.hairline };
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                haptics.signalSelection();
                field.onChange(type);
              }}
              style={[styles.chip, surface]}
            >
              <Icon name={CAPTURE_TYPE_ICONS[type]} size="inline" color={color} />
              <AppText variant="chip" color={color}>
                {CAPTURE_TYPE_LABELS[type].singular}
              </AppText>
            </Touchable>
          );
        })}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...CORNERS.field,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xs,
    borderWidth: 1,
  },
});
