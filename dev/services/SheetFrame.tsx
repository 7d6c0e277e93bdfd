import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Modal, PanResponder, StyleSheet, View } from 'react-native';

import { CORNERS, SPACE } from '../../src/design/layout';
import { useIsSplitLayout } from '../../src/hooks/useLayout';
import { useTheme } from '../../src/hooks/useTheme';
import type { SheetFrameProps } from '../../src/services';

const DISMISS_DISTANCE = 80;

function dismissSheet(): void {
  router.back();
}

/** Draws what a phone draws around a form sheet route, which a browser shows as a full page. */
export function SheetFrame({ accessibilityLabel, children }: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const isWideWindow = useIsSplitLayout();
  const isFocused = useIsFocused();
  const [dragOffset, setDragOffset] = useState(0);
  const [dragResponder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) => setDragOffset(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy }) => {
        setDragOffset(0);
        if (dy > DISMISS_DISTANCE) dismissSheet();
      },
    }),
  );

  return (
    <Modal
      transparent
      aria-label={accessibilityLabel}
      visible={isFocused}
      onRequestClose={dismissSheet}
    >
      <View style={[styles.container, isWideWindow && styles.centered]}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismissSheet}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          style={[
            styles.sheet,
            isWideWindow ? styles.card : styles.bottomSheet,
            { backgroundColor: colors.dialog, transform: [{ translateY: dragOffset }] },
          ]}
        >
          {children}
          <View style={styles.grabberTarget} {...dragResponder.panHandlers}>
            <View style={[styles.grabber, { backgroundColor: colors.strongBorder }]} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: { ...CORNERS.dialog, width: '100%', maxHeight: '94%', overflow: 'hidden' },
  bottomSheet: { minHeight: '50%', borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  card: { maxWidth: 540 },
  grabberTarget: {
    position: 'absolute',
    alignSelf: 'center',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    userSelect: 'none',
  },
  grabber: { ...CORNERS.round, width: 36, height: 5 },
});
