import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import { DocumentNotices } from '../document/DocumentNotices';
import { FindBar } from '../document/FindBar';
import { AddressPanel } from './AddressPanel';
import { BottomBar } from './BottomBar';
import { ConnectionNotice } from './ConnectionNotice';
import { PageArea } from './PageArea';
import { ReadingModeControls } from './ReadingModeControls';
import { SlidingBar } from './SlidingBar';
import { TopBar } from './TopBar';

/** The page between its two bars. Its structure is fixed, so the web view is never remounted. */
export const BrowserColumn = memo(function BrowserColumn(): ReactElement {
  const { workspaceId, documentStore } = useBrowser();
  const isReadingMode = useBrowserState((state) => state.isReadingMode);
  const isEditingAddress = useBrowserState((state) => state.addressDraft !== null);
  return (
    <View style={styles.fill}>
      <SlidingBar edge="top" isHidden={isReadingMode}>
        <TopBar />
        <FindBar documentStore={documentStore} />
      </SlidingBar>
      <View style={styles.fill}>
        <View collapsable={false} style={styles.fill} aria-hidden={isEditingAddress}>
          <PageArea />
        </View>
        {isEditingAddress && <AddressPanel />}
        {isReadingMode && <ReadingModeControls />}
      </View>
      <DocumentNotices
        workspaceId={workspaceId}
        documentStore={documentStore}
        isHidden={isReadingMode || isEditingAddress}
      />
      <SlidingBar edge="bottom" isHidden={isReadingMode}>
        <ConnectionNotice />
        <BottomBar />
      </SlidingBar>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
