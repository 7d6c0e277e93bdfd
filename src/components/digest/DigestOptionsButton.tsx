import { useState, type ReactElement } from 'react';

import { DigestSettings } from '../settings/DigestSettings';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

/** Offers the digest options of Settings without leaving the workspace. */
export function DigestOptionsButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="sliders" label="Digest options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="Digest options" onRequestClose={() => setIsOpen(false)}>
          <DigestSettings />
          <Button label="Done" isCompact onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
