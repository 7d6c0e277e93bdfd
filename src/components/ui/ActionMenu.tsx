import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { IconName } from '../../design/icons';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  /** Called when the menu has closed, before the chosen action's `onPress`. */
  onClose(): void;
}

/** A dialog of actions. Mount it only while it is shown. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactElement {
  const [deferredAction, setDeferredAction] = useState<MenuAction | null>(null);

  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  // iOS refuses to present a sheet or dialog until this one has been dismissed.
  const chooseAction = Platform.OS === 'ios' ? setDeferredAction : runAction;

  return (
    <Dialog
      title={title}
      isVisible={deferredAction === null}
      onRequestClose={onClose}
      onDismiss={() => deferredAction && runAction(deferredAction)}
    >
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            isDestructive={action.isDestructive}
            onPress={() => chooseAction(action)}
          />
        ))}
      </RowGroup>
      <Button label="Cancel" isCompact onPress={onClose} />
    </Dialog>
  );
}
