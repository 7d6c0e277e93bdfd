import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAPTURE_TYPE_ICONS } from '../../design/icons';
import { MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { useServices, useShowToast, useStores } from '../../hooks/appContext';
import { useDeleteCaptures } from '../../hooks/captures/useDeleteCaptures';
import { useCopyText } from '../../hooks/useCopyText';
import { useWrite } from '../../hooks/useWrite';
import { formatCaptures } from '../../lib/digest/formatDigest';
import { CAPTURE_TYPE_LABELS, CAPTURE_TYPES, type Capture } from '../../lib/models/capture';
import { formatCount } from '../../lib/numbers';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { AppText } from '../ui/AppText';
import { FooterBar } from '../ui/FooterBar';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MoveCapturesMenu } from './MoveCapturesMenu';

interface SelectionBarProps {
  workspaceId: string;
  captures: Capture[];
  /** Called after an action has changed the captures. */
  onFinish(): void;
}

/** The actions for several selected captures. */
export function SelectionBar({ workspaceId, captures, onFinish }: SelectionBarProps): ReactElement {
  const { repository } = useServices();
  const { settings } = useStores();
  const showToast = useShowToast();
  const runWrite = useWrite();
  const copyText = useCopyText();
  const deleteCaptures = useDeleteCaptures();
  const [openMenu, setOpenMenu] = useState<'move' | 'type' | null>(null);
  const ids = captures.map(({ id }) => id);
  const countLabel = formatCount(ids.length, 'capture');

  async function applyChange(write: () => Promise<void>, message: string): Promise<void> {
    if (!(await runWrite(write))) return;
    showToast(message);
    onFinish();
  }

  const typeActions = CAPTURE_TYPES.map((type): MenuAction => {
    const label = CAPTURE_TYPE_LABELS[type].singular;
    const message = `${countLabel} changed to ${label}`;
    const onPress = (): void =>
      void applyChange(() => repository.retypeCaptures(ids, type), message);
    return { label, icon: CAPTURE_TYPE_ICONS[type], onPress };
  });

  const actions: MenuAction[] = [
    { label: 'Move', icon: 'folder', onPress: () => setOpenMenu('move') },
    { label: 'Type', icon: 'tag', onPress: () => setOpenMenu('type') },
    {
      label: 'Copy',
      icon: 'copy',
      onPress: () =>
        void copyText(formatCaptures(captures, settings.getState()), `${countLabel} copied`),
    },
    {
      label: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => void deleteCaptures(ids).then((isDeleted) => isDeleted && onFinish()),
    },
  ];

  return (
    <FooterBar>
      <AppText role="status" variant="caption" color="supporting" style={styles.count}>
        {`${countLabel} selected`}
      </AppText>
      <View style={styles.actions}>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            disabled={ids.length === 0}
            onPress={onPress}
            style={styles.action}
          >
            <Icon name={icon} color={isDestructive ? 'danger' : 'ink'} />
            <AppText variant="badge" color={isDestructive ? 'danger' : 'ink'}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      {openMenu === 'type' && (
        <ActionMenu
          title="Change type to"
          actions={typeActions}
          onClose={() => setOpenMenu(null)}
        />
      )}
      {openMenu === 'move' && (
        <MoveCapturesMenu
          currentWorkspaceId={workspaceId}
          onMove={({ id, name }) =>
            void applyChange(
              () => repository.moveCaptures(ids, id),
              `${countLabel} moved to ${name}`,
            )
          }
          onClose={() => setOpenMenu(null)}
        />
      )}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  count: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  action: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
