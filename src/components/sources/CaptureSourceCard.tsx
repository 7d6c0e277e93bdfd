import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GAP, SPACE } from '../../design/layout';
import { useCaptureSource } from '../../hooks/sources/useSource';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import { formatAuthorsAndYear } from '../../lib/citations/formatReference';
import { formatDateTime } from '../../lib/dates';
import { formatSourceTitle, type Capture } from '../../lib/models/capture';
import { formatUrl } from '../../lib/urls';
import { SavedCopyRow } from '../savedCopies/SavedCopyRow';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Touchable } from '../ui/Touchable';

export function CaptureSourceCard({ capture }: { capture: Capture }): ReactElement {
  const { workspaceId, pageUrl, capturedAt } = capture;
  const source = useCaptureSource(capture).data;
  const openInBrowser = useOpenInBrowser();
  const title = formatSourceTitle(capture);
  const details = [
    source ? formatAuthorsAndYear(source.metadata) : '',
    formatUrl(pageUrl),
    `Captured ${formatDateTime(capturedAt)}`,
  ].filter(Boolean);

  return (
    <RowGroup>
      <Touchable
        aria-label="Open source"
        accessibilityHint={[title, ...details].join('. ')}
        feedback="row"
        onPress={() => openInBrowser({ workspaceId, url: pageUrl, capture })}
        style={styles.source}
      >
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="detail" color="supporting">
              {detail}
            </AppText>
          ))}
        </View>
        <Icon name="arrow-up-right" size="row" color="supporting" />
      </Touchable>
      <SavedCopyRow capture={capture} />
      {source && (
        <ListRow
          icon="edit-3"
          title="Edit citation"
          trailing={<Icon name="chevron-right" size="row" color="supporting" />}
          onPress={() => router.navigate(`/sources/${source.id}`)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', gap: ROW_GAP, padding: SPACE.md },
  text: { flex: 1, gap: SPACE.xs },
});
