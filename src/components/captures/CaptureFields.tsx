import type { ReactElement, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { CaptureFormValues } from '../../lib/captureForm';
import { QuoteRule } from '../ui/QuoteRule';
import { TextField } from '../ui/TextField';

interface FieldProps {
  control: Control<CaptureFormValues>;
}

export function AnnotationField({ control, hint }: FieldProps & { hint?: string }): ReactElement {
  return (
    <TextField
      control={control}
      name="annotation"
      label="Annotation"
      placeholder="Why does this matter?"
      hint={hint}
      multiline
    />
  );
}

/** A quote rule in the colour of the type that the form has selected. */
export function SelectedTypeRule({
  control,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const type = useWatch({ control, name: 'type' });
  return <QuoteRule type={type}>{children}</QuoteRule>;
}
