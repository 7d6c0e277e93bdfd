import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BORDER_WIDTH, CORNERS, SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  message?: string;
  /** Defaults to true, for a dialog that is mounted only while it is shown. */
  isVisible?: boolean;
  /** Called for a tap on the scrim, Android's Back button and the escape gesture. */
  onRequestClose(): void;
  /** iOS only: the dialog has left the screen after `isVisible` became false. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Dialog({
  title,
  message,
  isVisible = true,
  onRequestClose,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      <View style={styles.container} onAccessibilityEscape={onRequestClose}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onRequestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          style={[styles.dialog, { backgroundColor: colors.dialog, borderColor: colors.hairline }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <AppText role="heading" variant="dialogTitle">
                {title}
              </AppText>
              {message && <AppText color="supporting">{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.md },
  dialog: {
    ...CORNERS.dialog,
    width: '100%',
    maxWidth: 320,
    maxHeight: '85%',
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
  heading: { gap: SPACE.sm },
});
