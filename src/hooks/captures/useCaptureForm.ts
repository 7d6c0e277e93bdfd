import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { captureFormSchema, type CaptureFormValues } from '../../lib/captureForm';

/** The form of the capture sheet and of capture detail. `onEdit` is called after each change. */
export function useCaptureForm(
  { quote, type, annotation }: CaptureFormValues,
  onEdit: (values: CaptureFormValues) => void,
): UseFormReturn<CaptureFormValues> {
  const form = useForm<CaptureFormValues>({
    defaultValues: { quote, type, annotation },
    resolver: valibotResolver(captureFormSchema),
    mode: 'onChange',
  });
  const { subscribe } = form;
  const handleEdit = useEffectEvent(onEdit);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (event) => event.type === 'change' && handleEdit(event.values),
      }),
    [subscribe],
  );

  return form;
}
