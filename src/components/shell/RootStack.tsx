import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CORNERS } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useTheme } from '../../hooks/useTheme';
import { ToastHost } from '../ui/ToastHost';

type ScreenOptions = ComponentProps<typeof Stack.Screen>['options'];

export function RootStack(): ReactElement {
  const { colors } = useTheme();
  const { presentation } = useServices().sheets;
  const isMotionReduced = useReducedMotion();

  function getSheetOptions(detents: number[]): ScreenOptions {
    return {
      presentation,
      sheetAllowedDetents: detents,
      sheetGrabberVisible: true,
      sheetCornerRadius: CORNERS.dialog.borderRadius,
      contentStyle: presentation === 'formSheet' && { backgroundColor: colors.dialog },
    };
  }

  return (
    <>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        <Stack.Screen name="index" />
        {/* The edge swipe belongs to the page's history. */}
        <Stack.Screen name="workspaces/[workspaceId]/index" options={{ gestureEnabled: false }} />
        <Stack.Screen name="workspace-name" options={getSheetOptions([0.5, 1])} />
        <Stack.Screen name="new-capture" options={getSheetOptions([0.75, 1])} />
      </Stack>
      <ToastHost />
    </>
  );
}
