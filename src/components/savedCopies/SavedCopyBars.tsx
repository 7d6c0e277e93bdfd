import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CONTENT_COLUMN, SPACE } from '../../design/layout';
import type { SavedCopy } from '../../lib/models/savedCopy';
import { formatSavedCopyLabel } from '../../lib/savedCopies/labels';
import type { DocumentStore } from '../../lib/store/document';
import { getDomain } from '../../lib/urls';
import { CaptureQuoteButton } from '../document/CaptureQuoteButton';
import { AppText } from '../ui/AppText';
import { GlassSurface } from '../ui/GlassSurface';
import { IconButton } from '../ui/IconButton';
import { TextSizeControl } from './TextSizeControl';

interface SavedCopyBarProps {
  copy: SavedCopy;
  documentStore: DocumentStore;
}

export function SavedCopyHeader({ copy, documentStore }: SavedCopyBarProps): ReactElement {
  const isOpen = useStore(documentStore, ({ document }) => document !== null);
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label="Go back" onPress={() => router.back()} />
      <View style={styles.titles}>
        <AppText role="heading" variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {formatSavedCopyLabel(copy)}
        </AppText>
        <AppText variant="caption" color="supporting" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {getDomain(copy.url)} · {copy.title}
        </AppText>
      </View>
      <IconButton
        icon="search"
        label="Find in page"
        disabled={!isOpen}
        onPress={() => documentStore.setState({ isFindOpen: true })}
      />
    </View>
  );
}

export function SavedCopyToolbar({ copy, documentStore }: SavedCopyBarProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <GlassSurface style={{ paddingBottom }}>
      <View style={[styles.bar, styles.toolbar]}>
        <CaptureQuoteButton workspaceId={copy.workspaceId} documentStore={documentStore} />
        {copy.format === 'html' && <TextSizeControl />}
      </View>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  titles: { flex: 1 },
  toolbar: { justifyContent: 'space-between', paddingLeft: SPACE.md },
});
