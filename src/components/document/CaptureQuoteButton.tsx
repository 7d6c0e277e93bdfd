import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { CORNERS, MIN_TARGET_SIZE, ROW_GAP, SPACE } from '../../design/layout';
import { useStartCapture } from '../../hooks/document/useStartCapture';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import type { DocumentProps } from './documentProps';

interface CaptureQuoteButtonProps extends DocumentProps {
  /** Lies over the page, and appears only while text is selected. */
  isFloating?: boolean;
}

export function CaptureQuoteButton({
  workspaceId,
  documentStore,
  isFloating = false,
}: CaptureQuoteButtonProps): ReactElement | null {
  const { colors } = useTheme();
  const hasSelection = useStore(documentStore, ({ selectedText }) => selectedText !== '');
  const { captureSelection } = useStartCapture(workspaceId, documentStore);
  if (isFloating && !hasSelection) return null;

  const floatingSurface = { borderColor: colors.page, boxShadow: `0 4px 12px ${colors.shadow}` };
  return (
    <Touchable
      disabled={!hasSelection}
      onPress={() => void captureSelection()}
      style={[
        styles.pill,
        { backgroundColor: hasSelection ? colors.ink : colors.buttonFill },
        isFloating && [styles.floating, floatingSurface],
      ]}
    >
      <AppText
        variant="rowTitle"
        color={hasSelection ? 'inverse' : 'ink'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        Capture Quote
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...CORNERS.dialog,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: ROW_GAP,
  },
  floating: { paddingHorizontal: SPACE.lg, borderWidth: 1 },
  label: { textAlign: 'center' },
});
