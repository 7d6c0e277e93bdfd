import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GAP, SPACE } from '../../design/layout';
import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { AddressField } from './AddressField';
import { LoadProgress } from './LoadProgress';

function NavigationButtons(): ReactElement {
  const { goBack, goForward, reloadDocument, stopLoading } = useBrowser();
  const canGoBack = useBrowserState((state) => state.canGoBack);
  const canGoForward = useBrowserState((state) => state.canGoForward);
  const isLoading = useBrowserState((state) => state.isLoading);
  const isBlank = useBrowserState((state) => state.overlay?.kind === 'start');
  return (
    <>
      <IconButton icon="chevron-left" label="Back" disabled={!canGoBack} onPress={goBack} />
      <IconButton
        icon="chevron-right"
        label="Forward"
        disabled={!canGoForward}
        onPress={goForward}
      />
      {isLoading ? (
        <IconButton icon="x" label="Stop" onPress={stopLoading} />
      ) : (
        <IconButton icon="rotate-cw" label="Reload" disabled={isBlank} onPress={reloadDocument} />
      )}
    </>
  );
}

export function TopBar(): ReactElement {
  const { store } = useBrowser();
  const isEditingAddress = useBrowserState((state) => state.addressDraft !== null);
  return (
    <View>
      <View style={[styles.row, isEditingAddress && styles.editingRow]}>
        {!isEditingAddress && (
          <IconButton icon="grid" label="Workspaces" onPress={() => router.dismissTo('/')} />
        )}
        <AddressField />
        {isEditingAddress ? (
          <Button
            label="Cancel"
            variant="text"
            isCompact
            style={styles.cancel}
            onPress={() => store.setState({ addressDraft: null })}
          />
        ) : (
          <NavigationButtons />
        )}
      </View>
      <Divider />
      <LoadProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 6,
  },
  editingRow: { paddingLeft: SPACE.sm },
  cancel: { paddingHorizontal: ROW_GAP },
});
