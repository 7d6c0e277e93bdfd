import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import {
  citationFormSchema,
  createFormValues,
  getCorrections,
  type CitationFormValues,
} from '../../lib/citations/citationForm';
import { SAVE_FAILED_MESSAGE } from '../../lib/messages';
import type { Source } from '../../lib/models/source';
import type { CitationMetadata } from '../../protocol/citationMetadata';
import { useServices, useShowToast } from '../appContext';

export type CitationFormControl = Control<CitationFormValues, unknown, CitationMetadata>;

export interface CitationFormState {
  control: CitationFormControl;
  initialValues: CitationFormValues;
  saveError: string | undefined;
  saveChanges(): void;
  /** True after an attempt to leave the screen with unsaved changes. */
  isConfirmingDiscard: boolean;
  discardChanges(): void;
  keepEditing(): void;
}

export function useCitationForm(source: Source): CitationFormState {
  const { repository } = useServices();
  const showToast = useShowToast();
  const navigation = useNavigation();
  const [initialValues] = useState(() => createFormValues(source.metadata));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const {
    control,
    getValues,
    handleSubmit,
    setError,
    formState: { errors, isDirty },
  } = useForm({ defaultValues: initialValues, resolver: valibotResolver(citationFormSchema) });

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  // Leaving in an effect lets `usePreventRemove` release the screen first.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  async function saveCorrections(): Promise<void> {
    try {
      await repository.correctSource(source.id, getCorrections(initialValues, getValues()));
      showToast('Citation saved');
      setIsSaved(true);
    } catch {
      setError('root', { message: SAVE_FAILED_MESSAGE });
    }
  }

  return {
    control,
    initialValues,
    saveError: errors.root?.message,
    saveChanges: () => void handleSubmit(saveCorrections)(),
    isConfirmingDiscard: blockedAction !== null,
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
}
