import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePageCopies } from '../../hooks/sources/useSavedCopy';
import type { Capture } from '../../lib/models/capture';
import { formatSavedCopyLabel } from '../../lib/savedCopies/labels';
import { Button, type ButtonProps } from '../ui/Button';
import { openSavedCopy } from './openSavedCopy';

interface SavedCopyButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  workspaceId: string;
  url: string;
  capture?: Capture | null;
}

/** Opens the capture's own copy, or else the newest copy of `url`. Renders nothing without one. */
export function SavedCopyButton({
  workspaceId,
  url,
  capture,
  ...buttonProps
}: SavedCopyButtonProps): ReactElement | null {
  // After a redirect, `url` is not the address that the capture was saved from.
  const copies = usePageCopies(workspaceId, capture?.pageUrl ?? url).data ?? [];
  const copy = copies.find(({ id }) => id === capture?.savedCopyId) ?? copies[0];
  const openCopyId = useLocalSearchParams().savedCopyId;
  if (!copy || copy.id === openCopyId) return null;
  return (
    <Button
      {...buttonProps}
      icon="archive"
      label={formatSavedCopyLabel(copy)}
      onPress={() => openSavedCopy(copy.id, capture?.id)}
    />
  );
}
