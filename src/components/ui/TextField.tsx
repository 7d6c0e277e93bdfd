import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CORNERS, ROW_GAP, SPACE } from '../../design/layout';
import { TEXT_STYLES } from '../../design/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'style' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A labelled react-hook-form field with its error beneath it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.supporting : colors.hairline;
  const surface = {
    color: colors.ink,
    backgroundColor: colors.cardFill,
    borderColor: error ? colors.danger : validBorderColor,
  };

  return (
    <View style={styles.field}>
      <AppText variant="sectionLabel" color="supporting" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.supporting}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, surface]}
      />
      <ErrorText message={error?.message} />
      {hint && !error && (
        <AppText variant="caption" color="supporting">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    ...TEXT_STYLES.input,
    ...CORNERS.field,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: ROW_GAP,
    borderWidth: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
