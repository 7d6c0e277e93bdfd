import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../design/layout';
import { findPageNumber } from '../../workflows/pdf/findPageNumber';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { TextField } from '../ui/TextField';

interface GoToPageFormProps {
  labels: string[];
  onSubmit(pageNumber: number): void;
  onCancel(): void;
}

export function GoToPageForm({ labels, onSubmit, onCancel }: GoToPageFormProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { page: '' } });
  const pageRange = `${labels[0]} to ${labels.at(-1)}`;
  const areLabelsNumeric = labels.every((label) => /^\d+$/.test(label));

  const submitForm = handleSubmit(({ page }) => {
    const pageNumber = findPageNumber(page, labels);
    if (pageNumber) onSubmit(pageNumber);
    else setError('page', { message: `Enter a page from ${pageRange}` });
  });

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      <TextField
        control={control}
        name="page"
        label="Go to page"
        hint={`Pages ${pageRange}`}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode={areLabelsNumeric ? 'numeric' : 'text'}
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <ButtonRow>
        <Button label="Cancel" isCompact onPress={onCancel} />
        <Button label="Go" variant="solid" isCompact onPress={() => submitForm()} />
      </ButtonRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.md, padding: SPACE.md } });
