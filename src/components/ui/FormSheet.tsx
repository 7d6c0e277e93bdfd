import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useGutter } from '../../hooks/useLayout';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { FormScrollView } from './FormScrollView';

interface FormSheetProps {
  accessibilityLabel: string;
  saveError: string | undefined;
  onCancel(): void;
  onSave(): void;
  children: ReactNode;
}

/**
 * The content of a sheet route. Cancel, Save and `saveError` are in the header, where no keyboard
 * can cover them.
 */
export function FormSheet({
  accessibilityLabel,
  saveError,
  onCancel,
  onSave,
  children,
}: FormSheetProps): ReactElement {
  const { Frame } = useServices().sheets;
  const gutter = useGutter();
  return (
    <Frame accessibilityLabel={accessibilityLabel}>
      <View collapsable={false} style={[styles.header, { paddingHorizontal: gutter }]}>
        <View style={styles.actions}>
          <Button
            label="Cancel"
            variant="text"
            isCompact
            onPress={() => onCancel()}
            style={styles.cancel}
          />
          <Button
            label="Save"
            variant="solid"
            isCompact
            onPress={() => onSave()}
            style={styles.save}
          />
        </View>
        <ErrorText message={saveError} />
      </View>
      <FormScrollView>{children}</FormScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  cancel: { marginLeft: -SPACE.sm },
  save: { paddingHorizontal: SPACE.lg },
});
