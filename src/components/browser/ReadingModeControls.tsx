import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, CORNERS, ROW_GAP, SPACE } from '../../design/layout';
import { DURATION_MS } from '../../design/motion';
import { useBrowser } from '../../hooks/browser/browserContext';
import { useTheme } from '../../hooks/useTheme';
import { CaptureQuoteButton } from '../document/CaptureQuoteButton';
import { IconButton } from '../ui/IconButton';

/** The page receives no touches in the swipe area, so it reaches only this far into the page. */
const SWIPE_AREA_HEIGHT = 20;
const SWIPE_DISTANCE = 24;

export function ReadingModeControls(): ReactElement {
  const { colors } = useTheme();
  const { workspaceId, store, documentStore } = useBrowser();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  function exitReadingMode(): void {
    store.setState({ isReadingMode: false });
  }

  const swipeDown = Gesture.Pan()
    .activeOffsetY(SWIPE_DISTANCE)
    .runOnJS(true)
    .onStart(exitReadingMode);
  const discSurface = {
    backgroundColor: colors.dialog,
    borderColor: colors.strongBorder,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };
  return (
    <>
      {isFocused && <StatusBar hidden animated />}
      <GestureDetector gesture={swipeDown}>
        <View
          collapsable={false}
          style={[styles.swipeArea, { top: -insets.top, height: insets.top + SWIPE_AREA_HEIGHT }]}
        />
      </GestureDetector>
      <View style={[styles.buttons, { bottom: insets.bottom + SPACE.md }]}>
        <CaptureQuoteButton workspaceId={workspaceId} documentStore={documentStore} isFloating />
        <Animated.View entering={FadeIn.duration(DURATION_MS.transition)}>
          <IconButton
            icon="minimize-2"
            label="Exit reading mode"
            style={[styles.disc, discSurface]}
            onPress={exitReadingMode}
          />
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swipeArea: { position: 'absolute', left: 0, right: 0 },
  buttons: { position: 'absolute', right: SPACE.md, flexDirection: 'row', gap: ROW_GAP },
  disc: { ...CORNERS.round, borderWidth: BORDER_WIDTH },
});
