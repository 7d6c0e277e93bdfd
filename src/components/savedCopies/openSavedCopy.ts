import { router } from 'expo-router';

/** Opens a saved copy, at the passage of `captureId` when one is given. */
export function openSavedCopy(savedCopyId: string, captureId?: string): void {
  router.navigate(`/saved-copies/${savedCopyId}${captureId ? `?captureId=${captureId}` : ''}`);
}
