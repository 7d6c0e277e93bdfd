import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import { captureFormSchema, type CaptureFormValues } from '../../lib/captureForm';
import { SAVE_FAILED_MESSAGE } from '../../lib/messages';
import type { Capture } from '../../lib/models/capture';
import { useServices, useShowToast } from '../appContext';
import { useAutosave } from '../useAutosave';
import { useCopyText } from '../useCopyText';
import { useCaptureForm } from './useCaptureForm';

const annotationSchema = captureFormSchema.entries.annotation;

export interface CaptureEditor {
  control: Control<CaptureFormValues>;
  status: 'unchanged' | 'editing' | 'saved' | 'failed';
  retrySave(): void;
  /** Writes a pending edit now. */
  flushEdits(): void;
}

/** Saves a capture's type and annotation as they are edited. */
export function useCaptureEditor(capture: Capture): CaptureEditor {
  const { repository } = useServices();
  const showToast = useShowToast();
  const autosave = useAutosave();
  const [status, setStatus] = useState<CaptureEditor['status']>('unchanged');
  const copyText = useCopyText();
  const isMounted = useRef(false);

  /** An over-long annotation is left out, and its field shows why. */
  async function saveEdits(values: CaptureFormValues): Promise<void> {
    const parsed = v.safeParse(annotationSchema, values.annotation);
    const changes = { type: values.type, ...(parsed.success && { annotation: parsed.output }) };
    try {
      await repository.updateCapture(capture.id, changes);
      setStatus('saved');
    } catch {
      setStatus('failed');
      if (isMounted.current) return;
      const action = { label: 'Retry', onPress: () => void saveEdits(values) };
      showToast(SAVE_FAILED_MESSAGE, { kind: 'error', action });
    }
  }

  const form = useCaptureForm(capture, (values) => {
    setStatus('editing');
    autosave.schedule(() => void saveEdits(values));
  });

  const recoverUnsavedText = useEffectEvent(() => {
    const values = form.getValues();
    if (status === 'failed') void saveEdits(values);
    if (v.is(annotationSchema, values.annotation)) return;
    const action = {
      label: 'Copy',
      onPress: () => void copyText(values.annotation, 'Annotation copied'),
    };
    showToast('The annotation was too long to save', { kind: 'error', action });
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      recoverUnsavedText();
    };
  }, []);

  return {
    control: form.control,
    status,
    retrySave: () => void saveEdits(form.getValues()),
    flushEdits: autosave.flush,
  };
}
