import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FilePicker, PickedFile } from '../../services/files';
import type { MergeSummary } from '../../services/repository/transfer';
import type { ImportServices, PreparedImport } from '../../workflows/backup/preparedImport';
import { prepareImport } from '../../workflows/backup/prepareImport';
import type { TaskOptions } from '../../workflows/backup/progress';
import { ImportRefusedError } from '../backup/errors';
import { getRefusalMessage } from '../backup/messages';
import { SAVE_FAILED_MESSAGE } from '../messages';
import type { ToastState } from './toasts';

/** Mail and cloud apps change names and types, so the picker offers every file. */
const ANY_MIME_TYPE = '*/*';

export interface ReviewStep {
  phase: 'reviewing' | 'importing';
  fileName: string;
  preparedImport: PreparedImport;
  /** Set after a failure that a retry can resolve. */
  errorMessage?: string;
}

export type ImportStep =
  | { phase: 'idle' | 'picking' | 'reading' }
  | ReviewStep
  | { phase: 'refused'; message: string }
  | { phase: 'finished'; summary: MergeSummary };

export interface ImportFlowState {
  step: ImportStep;
  /** From 0 to 1, while reading or importing. */
  progress: number;
  chooseFile(): Promise<void>;
  startImport(): Promise<void>;
  /** Rolls back a running import and returns to the review. */
  cancelImport(): void;
  /** Cancels any running task, releases the picked file and returns to `idle`. */
  discardFile(): Promise<void>;
}

/** `showToast` reports the outcome of an import that `discardFile` interrupted. */
export function createImportFlowStore(
  services: ImportServices & { filePicker: FilePicker },
  showToast: ToastState['showToast'],
): StoreApi<ImportFlowState> {
  let pickedFile: PickedFile | null = null;
  let controller = new AbortController();

  async function releaseFile(): Promise<void> {
    const file = pickedFile;
    pickedFile = null;
    // A copy that cannot be deleted stays in the cache directory, which the system reclaims.
    await file?.release().catch(() => {});
  }

  return createStore<ImportFlowState>((set, get) => {
    function startTask(step: ImportStep): Required<TaskOptions> {
      controller = new AbortController();
      set({ step, progress: 0 });
      return { signal: controller.signal, onProgress: (progress) => set({ progress }) };
    }

    async function endFlow(step: ImportStep): Promise<void> {
      set({ step });
      await releaseFile();
    }

    return {
      step: { phase: 'idle' },
      progress: 0,

      async chooseFile() {
        if (!['idle', 'refused', 'finished'].includes(get().step.phase)) return;
        const task = startTask({ phase: 'picking' });
        try {
          const file = await services.filePicker.pickFile(ANY_MIME_TYPE);
          pickedFile = file;
          if (!file || task.signal.aborted) return await endFlow({ phase: 'idle' });
          set({ step: { phase: 'reading' } });
          const preparedImport = await prepareImport(services, file, task);
          if (task.signal.aborted) return;
          set({ step: { phase: 'reviewing', fileName: file.name, preparedImport } });
        } catch (error) {
          if (task.signal.aborted) return;
          const refusal =
            error instanceof ImportRefusedError ? error : new ImportRefusedError('unreadable');
          await endFlow({ phase: 'refused', message: getRefusalMessage(refusal) });
        }
      },

      async startImport() {
        const { step } = get();
        if (step.phase !== 'reviewing') return;
        const task = startTask({ ...step, phase: 'importing', errorMessage: undefined });
        try {
          const summary = await step.preparedImport.runImport(task);
          if (get().step.phase === 'importing') await endFlow({ phase: 'finished', summary });
          else showToast('Import complete');
        } catch (error) {
          if (get().step.phase !== 'importing') {
            showToast('Import cancelled', { kind: 'info' });
          } else if (error instanceof ImportRefusedError) {
            await endFlow({ phase: 'refused', message: getRefusalMessage(error) });
          } else {
            const errorMessage = task.signal.aborted ? undefined : SAVE_FAILED_MESSAGE;
            set({ step: { ...step, errorMessage } });
          }
        }
      },

      cancelImport: () => controller.abort(),

      async discardFile() {
        controller.abort();
        await endFlow({ phase: 'idle' });
      },
    };
  });
}
