import { useEffect, useRef, useState } from 'react';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import { captureFormSchema, type CaptureFormValues } from '../../lib/captureForm';
import { SAVE_FAILED_MESSAGE } from '../../lib/messages';
import type { Capture } from '../../lib/models/capture';
import { useServices, useShowToast } from '../appContext';
import { useAutosave } from '../useAutosave';
import { useCaptureForm } from './useCaptureForm';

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
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function saveEdits(values: CaptureFormValues): Promise<void> {
    const parsed = v.safeParse(captureFormSchema, values);
    if (!parsed.success) return;
    const { type, annotation } = parsed.output;
    try {
      await repository.updateCapture(capture.id, { type, annotation });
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

  return {
    control: form.control,
    status,
    retrySave: () => void saveEdits(form.getValues()),
    flushEdits: autosave.flush,
  };
}
