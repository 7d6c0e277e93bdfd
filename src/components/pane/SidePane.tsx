import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACE } from '../../design/layout';
import { useStores } from '../../hooks/appContext';
import { InsidePaneContext } from '../../hooks/useLayout';
import type { PaneTab } from '../../lib/store/pane';
import { CaptureDetailView } from '../captures/CaptureDetailView';
import { CapturesView } from '../captures/CapturesView';
import { DigestView } from '../digest/DigestView';
import { TrailView } from '../trail/TrailView';
import { SegmentedControl, type Segment } from '../ui/SegmentedControl';

const TABS: Segment<PaneTab>[] = [
  { value: 'captures', label: 'Captures' },
  { value: 'trail', label: 'Trail' },
  { value: 'digest', label: 'Digest' },
];

interface SidePaneProps {
  workspaceId: string;
}

/** The list stays mounted beneath an open capture, so that it keeps its scroll position. */
function CapturesTab({ workspaceId }: SidePaneProps): ReactElement {
  const { pane } = useStores();
  const captureId = useStore(pane, (state) => state.openCaptureId);
  return (
    <View style={styles.fill}>
      <View style={[styles.fill, captureId !== null && styles.hidden]}>
        <CapturesView workspaceId={workspaceId} />
      </View>
      {captureId !== null && (
        <CaptureDetailView
          key={captureId}
          captureId={captureId}
          onClose={() => pane.setState({ openCaptureId: null })}
        />
      )}
    </View>
  );
}

/** The right part of the split layout. */
export const SidePane = memo(function SidePane({ workspaceId }: SidePaneProps): ReactElement {
  const { pane } = useStores();
  const tab = useStore(pane, (state) => state.tab);
  return (
    <InsidePaneContext value>
      <View style={styles.tabs}>
        <SegmentedControl
          role="tablist"
          label="Workspace pane"
          segments={TABS}
          value={tab}
          onChange={(nextTab) => pane.setState({ tab: nextTab, openCaptureId: null })}
        />
      </View>
      {tab === 'captures' && <CapturesTab workspaceId={workspaceId} />}
      {tab === 'trail' && <TrailView workspaceId={workspaceId} />}
      {tab === 'digest' && <DigestView workspaceId={workspaceId} />}
    </InsidePaneContext>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  tabs: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
