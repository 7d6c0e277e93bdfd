import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import type { Control } from 'react-hook-form';

import type { CaptureFormValues } from '../../lib/captureForm';
import { SAVE_FAILED_MESSAGE } from '../../lib/messages';
import { CAPTURE_TYPE_LABELS, type Capture } from '../../lib/models/capture';
import type { CaptureSheetContent } from '../../lib/store/captureSheet';
import { collectEvidence } from '../../workflows/sources/collectEvidence';
import { useServices, useShowToast } from '../appContext';
import { useAutosave } from '../useAutosave';
import { useCaptureForm } from './useCaptureForm';

export interface CaptureSheetForm {
  control: Control<CaptureFormValues>;
  saveError: string | undefined;
  saveCapture(): void;
  discardCapture(): void;
}

/** Typed text is kept as a draft until Save or Cancel, so that a dismissed sheet loses nothing. */
export function useCaptureSheet({ draft, document }: CaptureSheetContent): CaptureSheetForm {
  const services = useServices();
  const { repository, haptics } = services;
  const showToast = useShowToast();
  const navigation = useNavigation();
  const autosave = useAutosave();
  const isClosing = useRef(false);
  const [saveError, setSaveError] = useState<string>();

  function showSaveError(): void {
    setSaveError(SAVE_FAILED_MESSAGE);
  }

  function storeDraft(values: CaptureFormValues): void {
    const typedText = values.annotation + (draft.isTyped ? values.quote : '');
    const write = typedText.trim()
      ? repository.saveDraft({ ...draft, ...values })
      : repository.deleteDraft(draft.id);
    write.catch(showSaveError);
  }

  function closeSheet(): void {
    autosave.cancel();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function addCapture(values: CaptureFormValues): Promise<void> {
    if (isClosing.current) return;
    isClosing.current = true;
    let capture: Capture;
    try {
      capture = await repository.addCapture({ ...draft, ...values });
    } catch {
      isClosing.current = false;
      showSaveError();
      return;
    }
    closeSheet();
    showToast(`Captured as ${CAPTURE_TYPE_LABELS[capture.type].singular}`);
    haptics.signalSuccess();
    if (!document) return;
    // The selection would hide the new highlight. A document that is gone has neither.
    document.connection.sendRequest('clearSelection', null).catch(() => undefined);
    void collectEvidence(services, document, capture);
  }

  const form = useCaptureForm(draft, (values) => autosave.schedule(() => storeDraft(values)));

  return {
    control: form.control,
    saveError,
    saveCapture: () => void form.handleSubmit(addCapture)(),
    discardCapture() {
      closeSheet();
      repository.deleteDraft(draft.id).catch(showSaveError);
    },
  };
}
