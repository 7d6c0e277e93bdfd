import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNERS, LIST_GAP, ROW_GAP, SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useTheme } from '../../hooks/useTheme';
import { formatRelativeDate } from '../../lib/dates';
import { CAPTURE_TYPES, sumCaptureCounts, type CaptureCounts } from '../../lib/models/capture';
import type { WorkspaceSummary } from '../../lib/models/workspace';
import { formatCount } from '../../lib/numbers';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { getAccessibilityActionProps, SwipeableRow } from '../ui/SwipeableRow';
import { Tile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';

export type WorkspaceCommand = 'open' | 'rename' | 'duplicate' | 'share' | 'delete';

interface WorkspaceCardProps {
  workspace: WorkspaceSummary;
  isLastOpened: boolean;
  onCommand(command: WorkspaceCommand, workspace: WorkspaceSummary): void;
}

function TypeMix({ counts }: { counts: CaptureCounts }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.mix}>
      {CAPTURE_TYPES.filter((type) => counts[type] > 0).map((type) => (
        <View
          key={type}
          style={[CORNERS.round, { flex: counts[type], backgroundColor: colors[type] }]}
        />
      ))}
    </View>
  );
}

export const WorkspaceCard = memo(function WorkspaceCard({
  workspace,
  isLastOpened,
  onCommand,
}: WorkspaceCardProps): ReactElement {
  const { getCurrentTime } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const captureCount = sumCaptureCounts(workspace.captureCounts);
  const details = [
    formatCount(captureCount, 'capture'),
    formatCount(workspace.trailCount, 'page'),
    formatRelativeDate(workspace.updatedAt, getCurrentTime()),
  ];
  const shareAction: MenuAction = {
    label: 'Share',
    icon: 'share',
    onPress: () => onCommand('share', workspace),
  };
  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'edit-2', onPress: () => onCommand('rename', workspace) },
    { label: 'Duplicate', icon: 'copy', onPress: () => onCommand('duplicate', workspace) },
    shareAction,
    {
      label: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => onCommand('delete', workspace),
    },
  ];

  return (
    <View role="article" style={styles.cell}>
      <SwipeableRow actions={actions.filter((action) => action !== shareAction)}>
        {(isSwiped) => (
          <Card isPadded={false} isEmphasized={isLastOpened} style={styles.card}>
            <Touchable
              feedback="card"
              {...getAccessibilityActionProps(actions)}
              onPress={isSwiped ? undefined : () => onCommand('open', workspace)}
              onLongPress={isSwiped ? undefined : () => setIsMenuOpen(true)}
              style={styles.main}
            >
              <Tile size={44}>
                <Icon name="folder" />
              </Tile>
              <View style={styles.text}>
                <AppText variant="heading">{workspace.name}</AppText>
                <AppText variant="detail" color="supporting">
                  {details.join(' · ')}
                </AppText>
                {captureCount > 0 && <TypeMix counts={workspace.captureCounts} />}
              </View>
            </Touchable>
            <IconButton
              icon="more-vertical"
              label={`Options for ${workspace.name}`}
              color="supporting"
              onPress={() => setIsMenuOpen(true)}
            />
          </Card>
        )}
      </SwipeableRow>
      {isMenuOpen && (
        <ActionMenu title={workspace.name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { ...CORNERS.card, marginBottom: LIST_GAP, overflow: 'hidden' },
  card: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
  mix: { height: 3, flexDirection: 'row', gap: 2, marginTop: SPACE.sm },
});
