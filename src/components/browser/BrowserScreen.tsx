import { Redirect } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrowserContext, useBrowserState } from '../../hooks/browser/browserContext';
import { useHardwareBack } from '../../hooks/browser/useHardwareBack';
import { useWorkspaceBrowser } from '../../hooks/browser/useWorkspaceBrowser';
import { useIsSplitLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { useWorkspace } from '../../hooks/useWorkspace';
import { SidePane } from '../pane/SidePane';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { BrowserColumn } from './BrowserColumn';

/** Reading mode hides the pane without unmounting it, so that its typed text is kept. */
function PaneColumn({ workspaceId }: { workspaceId: string }): ReactElement | null {
  const { colors } = useTheme();
  const isSplitLayout = useIsSplitLayout();
  const isReadingMode = useBrowserState((state) => state.isReadingMode);
  if (!isSplitLayout) return null;
  return (
    <View
      role="region"
      aria-label="Side pane"
      style={[styles.pane, { borderColor: colors.hairline }, isReadingMode && styles.hidden]}
    >
      <SidePane workspaceId={workspaceId} />
    </View>
  );
}

interface WorkspaceBrowserProps {
  workspaceId: string;
  lastUrl: string | null;
}

const WorkspaceBrowser = memo(function WorkspaceBrowser({
  workspaceId,
  lastUrl,
}: WorkspaceBrowserProps): ReactElement {
  const browser = useWorkspaceBrowser(workspaceId, lastUrl);
  useHardwareBack(browser);
  return (
    <BrowserContext value={browser}>
      <View style={styles.columns}>
        <View style={styles.browser}>
          <BrowserColumn />
        </View>
        <PaneColumn workspaceId={workspaceId} />
      </View>
    </BrowserContext>
  );
});

export function BrowserScreen({ workspaceId }: { workspaceId: string }): ReactElement {
  const workspace = useWorkspace(workspaceId);
  if (workspace.data === null) return <Redirect href="/" />;
  return (
    <Screen>
      {workspace.data ? (
        <WorkspaceBrowser workspaceId={workspaceId} lastUrl={workspace.data.lastUrl} />
      ) : (
        <QueryFallback query={workspace} subject="this workspace" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  browser: { flex: 1 },
  pane: { width: '35%', borderLeftWidth: StyleSheet.hairlineWidth },
  hidden: { display: 'none' },
});
