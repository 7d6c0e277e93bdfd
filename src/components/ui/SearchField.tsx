import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CORNERS, MIN_TARGET_SIZE, ROW_GAP, SPACE } from '../../design/layout';
import { TEXT_STYLES } from '../../design/typography';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Replaces the clear button. */
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.selectedFill }]}>
      <Icon name="search" size="field" color="supporting" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.supporting}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={[styles.input, { color: colors.ink }]}
      />
      {trailing}
      {!trailing && inputProps.value !== '' && (
        <IconButton
          icon="x-circle"
          label="Clear search"
          color="supporting"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...CORNERS.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: ROW_GAP,
  },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
