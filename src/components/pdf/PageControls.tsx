import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BORDER_WIDTH, CORNERS, MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import type { PdfViewerStore } from '../../lib/store/pdfViewer';
import type { PdfPage } from '../../protocol/anchor';
import type { PdfCommand } from '../../protocol/pdfViewer';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { GoToPageForm } from './GoToPageForm';
import { OutlineModal } from './OutlineModal';

/** `12 / 240`, or `p. 212 · 1 / 20` when the printed label differs from the position. */
function formatPageCounter({ number, label }: PdfPage, pageCount: number): string {
  const counter = `${number} / ${pageCount}`;
  return label === String(number) ? counter : `p. ${label} · ${counter}`;
}

/** Floats at the top of the viewer, where no keyboard covers the page field. */
export function PageControls({ store }: { store: PdfViewerStore }): ReactElement | null {
  const { colors } = useTheme();
  const { currentPage, labels, outline, sendCommand } = useStore(store);
  const [openPanel, setOpenPanel] = useState<'goToPage' | 'outline' | null>(null);
  if (!currentPage) return null;

  const counter = formatPageCounter(currentPage, labels.length);
  const surface = {
    backgroundColor: colors.dialog,
    borderColor: colors.strongBorder,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };

  function closeAndSend(command: PdfCommand): void {
    setOpenPanel(null);
    sendCommand(command);
  }

  return (
    <View style={styles.overlay}>
      {openPanel === 'goToPage' ? (
        <View style={[styles.panel, surface]} onAccessibilityEscape={() => setOpenPanel(null)}>
          <GoToPageForm
            labels={labels}
            onSubmit={(position) => closeAndSend({ kind: 'goToPosition', position })}
            onCancel={() => setOpenPanel(null)}
          />
        </View>
      ) : (
        <View style={[styles.pill, surface]}>
          {outline.length > 0 && (
            <IconButton
              icon="list"
              label="Outline"
              onPress={() => setOpenPanel('outline')}
              style={[styles.outlineButton, { borderColor: colors.hairline }]}
            />
          )}
          <Touchable
            aria-label={`${counter}, go to page`}
            onPress={() => setOpenPanel('goToPage')}
            style={styles.counterButton}
          >
            <AppText variant="chip" numberOfLines={1} style={styles.counter}>
              {counter}
            </AppText>
          </Touchable>
        </View>
      )}
      {openPanel === 'outline' && (
        <OutlineModal
          entries={outline}
          onSelect={(index) => closeAndSend({ kind: 'goToOutlineEntry', index })}
          onClose={() => setOpenPanel(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: SPACE.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    ...CORNERS.card,
    width: '100%',
    maxWidth: 304,
    flexShrink: 1,
    borderWidth: BORDER_WIDTH,
  },
  pill: { ...CORNERS.round, maxWidth: '100%', flexDirection: 'row', borderWidth: BORDER_WIDTH },
  outlineButton: { width: SPACE.xxl, paddingLeft: SPACE.xs, borderRightWidth: 1 },
  counterButton: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
  counter: { fontVariant: ['tabular-nums'] },
});
