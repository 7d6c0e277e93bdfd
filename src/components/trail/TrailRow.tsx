import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, CARD_ROW, CORNERS, SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import { useTheme } from '../../hooks/useTheme';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { formatRelativeDate, formatTime } from '../../lib/dates';
import type { TrailEntry } from '../../lib/models/trailEntry';
import { formatCount } from '../../lib/numbers';
import { getDomain } from '../../lib/urls';
import type { MenuAction } from '../ui/ActionMenu';
import { AppText } from '../ui/AppText';
import { Excerpt } from '../ui/Excerpt';
import { Section } from '../ui/Section';
import { getAccessibilityActionProps, SwipeableRow } from '../ui/SwipeableRow';
import { Tile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';

interface TrailRowProps {
  entry: TrailEntry;
  searchText: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** The rows of one day join into one card, under the day's label. */
export const TrailRow = memo(function TrailRow({
  entry,
  searchText,
  isFirstOfDay,
  isLastOfDay,
}: TrailRowProps): ReactElement {
  const { colors } = useTheme();
  const { repository, getCurrentTime } = useServices();
  const openInBrowser = useOpenInBrowser();
  const deleteWithUndo = useUndoableDelete();
  const domain = getDomain(entry.url);
  const [initial = ''] = domain;

  const removeAction: MenuAction = {
    label: 'Remove',
    icon: 'trash-2',
    isDestructive: true,
    onPress: () =>
      void deleteWithUndo({
        message: 'Removed from trail',
        deleteRecords: () => repository.deleteTrailEntry(entry.id),
        restoreRecords: (entries) => repository.restoreTrailEntries(entries),
      }),
  };

  function openEntry(): void {
    openInBrowser({ workspaceId: entry.workspaceId, url: entry.visitedUrl, capture: null });
  }

  return (
    <View>
      {isFirstOfDay && (
        <Section label={formatRelativeDate(entry.lastVisitedAt, getCurrentTime())} />
      )}
      <View
        style={[
          styles.cell,
          { borderColor: colors.hairline },
          isFirstOfDay && styles.first,
          isLastOfDay && styles.last,
        ]}
      >
        <SwipeableRow actions={[removeAction]}>
          {(isSwiped) => (
            <Touchable
              role="link"
              feedback="row"
              {...getAccessibilityActionProps([removeAction])}
              onPress={isSwiped ? undefined : openEntry}
              style={[styles.row, { backgroundColor: colors.cardFill }]}
            >
              <Tile size={36}>
                <AppText variant="rowTitle">{initial.toUpperCase()}</AppText>
              </Tile>
              <View style={styles.text}>
                <AppText variant="rowTitle" numberOfLines={2}>
                  <Excerpt text={entry.title || domain} searchText={searchText} />
                </AppText>
                <AppText variant="detail" color="supporting">
                  <Excerpt text={domain} searchText={searchText} />
                  {` · ${formatTime(entry.lastVisitedAt)} · ${formatCount(entry.visitCount, 'visit')}`}
                </AppText>
              </View>
            </Touchable>
          )}
        </SwipeableRow>
      </View>
    </View>
  );
});

const { borderRadius } = CORNERS.card;

const styles = StyleSheet.create({
  cell: {
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  first: {
    marginTop: SPACE.sm,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: borderRadius,
    borderTopRightRadius: borderRadius,
  },
  last: {
    marginBottom: SPACE.lg,
    borderBottomLeftRadius: borderRadius,
    borderBottomRightRadius: borderRadius,
  },
  row: CARD_ROW,
  text: { flex: 1, gap: 2 },
});
