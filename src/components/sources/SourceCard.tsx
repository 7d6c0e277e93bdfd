import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GAP, SPACE } from '../../design/layout';
import { formatAuthorsAndYear, getSourceTitle } from '../../lib/citations/formatReference';
import type { SourceSummary } from '../../lib/models/source';
import { formatCount } from '../../lib/numbers';
import { getDomain } from '../../lib/urls';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const SourceCard = memo(function SourceCard({
  source,
}: {
  source: SourceSummary;
}): ReactElement {
  const { id, url, metadata, captureCount } = source;
  const byline = [formatAuthorsAndYear(metadata), metadata.journal].filter(Boolean).join(' · ');
  return (
    <Touchable
      feedback="card"
      accessibilityHint="Edits the citation"
      onPress={() => router.navigate(`/sources/${id}`)}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {getSourceTitle(source)}
          </AppText>
          {byline !== '' && (
            <AppText variant="detail" numberOfLines={2}>
              {byline}
            </AppText>
          )}
          <AppText variant="detail" color="supporting">
            {formatCount(captureCount, 'capture')} · {getDomain(url)}
          </AppText>
        </View>
        <Icon name="chevron-right" size="row" color="supporting" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  text: { flex: 1, gap: SPACE.xs },
});
