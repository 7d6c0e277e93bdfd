import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { formatRelativeDate, formatTime } from '../../lib/dates';
import type { Capture } from '../../lib/models/capture';
import { AppText } from '../ui/AppText';
import { Excerpt } from '../ui/Excerpt';
import { QuoteText } from '../ui/QuoteText';
import { TypeBadge } from './TypeBadge';

function formatDetails({ pdfPage, isTyped, capturedAt }: Capture, now: Date): string {
  const time = `${formatRelativeDate(capturedAt, now)}, ${formatTime(capturedAt)}`;
  return [pdfPage && `p. ${pdfPage.label}`, isTyped && 'Typed', time].filter(Boolean).join(' · ');
}

interface CaptureSummaryProps {
  capture: Capture;
  searchText: string;
}

/** The upper part of a capture's card: badge, time, quote and annotation. */
export function CaptureSummary({ capture, searchText }: CaptureSummaryProps): ReactElement {
  const { getCurrentTime } = useServices();
  const isDone = capture.type === 'action' && capture.isDone;
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <TypeBadge type={capture.type} />
        <AppText variant="caption" color="supporting">
          {formatDetails(capture, getCurrentTime())}
        </AppText>
      </View>
      <QuoteText
        quote={capture.quote}
        variant="listQuote"
        color={isDone ? 'supporting' : 'ink'}
        numberOfLines={3}
      >
        <Excerpt text={capture.quote} searchText={searchText} />
      </QuoteText>
      {capture.annotation !== '' && (
        <AppText color="supporting" numberOfLines={3}>
          <Excerpt text={capture.annotation} searchText={searchText} />
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm, padding: SPACE.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
