import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast as sonner, Toaster } from 'sonner-native';

import type { IconName } from '../../design/icons';
import { BORDER_WIDTH, CORNERS, LIST_GAP, ROW_GAP, SPACE } from '../../design/layout';
import { useStores } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import type { Toast } from '../../lib/store/toasts';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const BOTTOM_OFFSET = 80;
const ACTION_DURATION_MS = 8000;

const TOAST_KINDS = {
  success: { icon: 'check-circle', durationMs: 2000 },
  info: { icon: 'info', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 4000 },
  progress: { icon: null, durationMs: Infinity },
} satisfies Record<string, { icon: IconName | null; durationMs: number }>;

function ToastCard({ message, kind = 'success', action }: Toast): ReactElement {
  const { colors } = useTheme();
  const { icon } = TOAST_KINDS[kind];
  useAnnouncement(message);
  const surface = {
    backgroundColor: colors.dialog,
    borderColor: colors.strongBorder,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };
  return (
    <View role={kind === 'error' ? 'alert' : 'status'} style={[styles.toast, surface]}>
      {icon ? (
        <Icon name={icon} size="row" color={kind === 'error' ? 'danger' : 'ink'} />
      ) : (
        <ActivityIndicator color={colors.ink} aria-hidden />
      )}
      <AppText variant="bodyMedium" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          isCompact
          style={styles.action}
          onPress={() => {
            sonner.dismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Displays the toast store's latest toast in place of the previous one. */
export function ToastHost(): ReactElement {
  const { toasts } = useStores();
  const insets = useSafeAreaInsets();

  useEffect(
    () =>
      toasts.subscribe(({ latestToast }) => {
        if (!latestToast) return;
        const { durationMs } = TOAST_KINDS[latestToast.kind ?? 'success'];
        sonner.dismiss();
        sonner.custom(<ToastCard {...latestToast} />, {
          duration: latestToast.action ? ACTION_DURATION_MS : durationMs,
        });
      }),
    [toasts],
  );

  return (
    <Toaster
      // The iOS window overlay is modal, and would hide the screen from VoiceOver.
      fullWindowOverlay={false}
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      swipeToDismissDirection="left"
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...CORNERS.card,
    maxWidth: '92%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: LIST_GAP,
    paddingHorizontal: SPACE.md,
    borderWidth: BORDER_WIDTH,
  },
  message: { flexShrink: 1, paddingVertical: ROW_GAP },
  action: { marginRight: -SPACE.sm },
});
