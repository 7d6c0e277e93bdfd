import type { ReactElement } from 'react';
import { FlatList, Modal, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BUTTON_HEIGHT, ROW_GAP, SPACE } from '../../design/layout';
import { useScrollContentStyle } from '../../hooks/useLayout';
import type { OutlineEntry } from '../../protocol/pdfViewer';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Touchable } from '../ui/Touchable';

/** Deeper levels are not indented further, so that their titles keep room on a narrow phone. */
const MAX_INDENTED_DEPTH = 4;

interface OutlineModalProps {
  entries: OutlineEntry[];
  onSelect(index: number): void;
  onClose(): void;
}

function OutlineRow({ entry, onPress }: { entry: OutlineEntry; onPress(): void }): ReactElement {
  const { title, depth, pageLabel } = entry;
  return (
    <Touchable
      feedback="row"
      aria-label={pageLabel ? `${title}, page ${pageLabel}` : title}
      onPress={onPress}
      style={[styles.row, { paddingLeft: Math.min(depth, MAX_INDENTED_DEPTH) * SPACE.md }]}
    >
      <AppText variant={depth === 0 ? 'rowTitle' : 'body'} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" color="supporting" style={styles.pageLabel}>
        {pageLabel}
      </AppText>
    </Touchable>
  );
}

/** The document's table of contents. Mount it only while it is shown. */
export function OutlineModal({ entries, onSelect, onClose }: OutlineModalProps): ReactElement {
  const contentStyle = useScrollContentStyle();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label="Outline"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader title="Outline" onBack={onClose} />
        <FlatList
          data={entries}
          initialNumToRender={20}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={contentStyle}
          renderItem={({ item, index }) => (
            <OutlineRow entry={item} onPress={() => onSelect(index)} />
          )}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: ROW_GAP,
  },
  title: { flex: 1 },
  pageLabel: { maxWidth: '30%', fontVariant: ['tabular-nums'] },
});
