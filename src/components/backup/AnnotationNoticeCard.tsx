import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_GAP, SPACE } from '../../design/layout';
import { NOTICE_LABELS } from '../../lib/backup/hypothesis/labels';
import type { AnnotationNotice } from '../../lib/backup/hypothesis/parseExport';
import { formatNumber } from '../../lib/numbers';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export const AnnotationNoticeCard = memo(function AnnotationNoticeCard({
  notice: { reasons, excerpt, sourceName, position },
}: {
  notice: AnnotationNotice;
}): ReactElement {
  return (
    <Card accessible style={styles.card}>
      {reasons.map((reason) => (
        <AppText key={reason} variant="rowTitle">
          {NOTICE_LABELS[reason]}
        </AppText>
      ))}
      {excerpt !== '' && <AppText numberOfLines={3}>{excerpt}</AppText>}
      <AppText variant="caption" color="supporting" numberOfLines={2}>
        Item {formatNumber(position)}
        {sourceName && ` · ${sourceName}`}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACE.xs, marginTop: LIST_GAP } });
