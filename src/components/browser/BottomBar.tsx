import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNERS, SPACE } from '../../design/layout';
import { useStores } from '../../hooks/appContext';
import { useBrowser } from '../../hooks/browser/browserContext';
import { useGutter, useIsSplitLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { useCaptureCounts } from '../../hooks/useWorkspace';
import { sumCaptureCounts } from '../../lib/models/capture';
import { formatCount } from '../../lib/numbers';
import type { PaneTab } from '../../lib/store/pane';
import { CaptureQuoteButton } from '../document/CaptureQuoteButton';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { GlassSurface } from '../ui/GlassSurface';
import { IconButton } from '../ui/IconButton';

const MAX_BADGE_COUNT = 99;

function CapturesButton({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const counts = useCaptureCounts(useBrowser().workspaceId).data;
  const captureCount = counts ? sumCaptureCounts(counts) : 0;
  return (
    <IconButton
      icon="bookmark"
      label="Captures"
      accessibilityHint={formatCount(captureCount, 'capture')}
      onPress={onPress}
    >
      {captureCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.ink }]}>
          <AppText variant="counter" color="inverse" maxFontSizeMultiplier={1.2}>
            {captureCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : captureCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

export function BottomBar(): ReactElement {
  const { workspaceId, store, documentStore } = useBrowser();
  const { pane } = useStores();
  const isSplitLayout = useIsSplitLayout();
  const paddingLeft = useGutter() / 2;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.sm);

  function openPane(tab: PaneTab): void {
    if (isSplitLayout) pane.setState({ tab, openCaptureId: null });
    else router.navigate(`/workspaces/${workspaceId}/${tab}`);
  }

  function enterReadingMode(): void {
    Keyboard.dismiss();
    documentStore.setState({ isFindOpen: false });
    store.setState({ isReadingMode: true, addressDraft: null });
  }

  return (
    <>
      <Divider />
      <GlassSurface
        role="toolbar"
        aria-label="Page tools"
        style={[styles.bar, { paddingLeft, paddingBottom }]}
      >
        <CaptureQuoteButton workspaceId={workspaceId} documentStore={documentStore} />
        <View style={styles.icons}>
          <IconButton icon="compass" label="Trail" onPress={() => openPane('trail')} />
          <CapturesButton onPress={() => openPane('captures')} />
          <IconButton icon="file-text" label="Digest" onPress={() => openPane('digest')} />
          <IconButton icon="maximize-2" label="Reading mode" onPress={enterReadingMode} />
        </View>
      </GlassSurface>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACE.sm,
    paddingRight: SPACE.xs,
  },
  icons: { flexGrow: 1, maxWidth: 216, flexDirection: 'row', justifyContent: 'space-between' },
  badge: {
    ...CORNERS.round,
    position: 'absolute',
    top: SPACE.xs,
    right: 2,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
  },
});
