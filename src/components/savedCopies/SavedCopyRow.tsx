import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ROW } from '../../design/layout';
import { useSavedCopy } from '../../hooks/sources/useSavedCopy';
import type { Capture } from '../../lib/models/capture';
import { formatSavedCopyLabel } from '../../lib/savedCopies/labels';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { openSavedCopy } from './openSavedCopy';

/** The `RowGroup` row that opens a capture's own copy, or states that it has none. */
export function SavedCopyRow({ capture }: { capture: Capture }): ReactElement {
  const copy = useSavedCopy(capture.savedCopyId).data;
  if (!copy) {
    return (
      <View style={styles.row}>
        <Icon name="archive" size="row" color="supporting" />
        {copy === null && <AppText color="supporting">No saved copy</AppText>}
      </View>
    );
  }
  return (
    <ListRow
      icon="archive"
      title={formatSavedCopyLabel(copy)}
      trailing={<Icon name="chevron-right" size="row" color="supporting" />}
      onPress={() => openSavedCopy(copy.id, capture.id)}
    />
  );
}

const styles = StyleSheet.create({
  row: CARD_ROW,
});
