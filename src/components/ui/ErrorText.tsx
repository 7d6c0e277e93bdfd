import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** An inline error, announced when it appears. Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="chip" color="danger">
      {message}
    </AppText>
  );
}
