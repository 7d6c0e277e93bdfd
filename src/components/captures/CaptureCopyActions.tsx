import type { ReactElement } from 'react';

import { useServices, useShowToast } from '../../hooks/appContext';
import { useCopyText } from '../../hooks/useCopyText';
import { createPassageLink } from '../../lib/captureLinks';
import { formatQuoteWithCitation } from '../../lib/citations/formatReference';
import { COPY_FAILED_MESSAGE } from '../../lib/messages';
import type { Capture } from '../../lib/models/capture';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function CaptureCopyActions({ capture }: { capture: Capture }): ReactElement {
  const { repository } = useServices();
  const copyText = useCopyText();
  const showToast = useShowToast();
  const link = createPassageLink(capture);
  const isPassageLink = capture.textFragment !== null || capture.pdfPage !== null;

  async function copyWithCitation(): Promise<void> {
    const source = await repository
      .findSource(capture.workspaceId, capture.pageUrl)
      .catch(() => null);
    if (source)
      await copyText(formatQuoteWithCitation(capture, source), 'Quote and citation copied');
    else showToast(COPY_FAILED_MESSAGE, { kind: 'error' });
  }

  return (
    <>
      <Button
        label="Copy quote"
        icon="copy"
        variant="outline"
        onPress={() => void copyText(capture.quote, 'Quote copied')}
      />
      <RowGroup>
        <ListRow icon="book" title="Copy with citation" onPress={() => void copyWithCitation()} />
        {link !== null && (
          <ListRow
            icon="link"
            title={isPassageLink ? 'Copy link to passage' : 'Copy link to page'}
            onPress={() => void copyText(link, 'Link copied')}
          />
        )}
      </RowGroup>
    </>
  );
}
