import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useBrowser } from '../../hooks/browser/browserContext';

const AREA_WIDTH = 16;
const SWIPE_DISTANCE = 80;

/** Gives a PDF or the error page the back swipe that the web view beneath it has on iOS. */
export function BackSwipeArea(): ReactElement {
  const { goBack } = useBrowser();
  const swipeRight = Gesture.Pan()
    .activeOffsetX(AREA_WIDTH)
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (translationX >= SWIPE_DISTANCE) goBack();
    });
  return (
    <GestureDetector gesture={swipeRight}>
      <View collapsable={false} style={styles.area} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, bottom: 0, left: 0, width: AREA_WIDTH },
});
