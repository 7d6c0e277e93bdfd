import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../design/layout';
import type { PassageMismatch } from '../../hooks/document/usePassageReveal';
import { SavedCopyButton } from '../savedCopies/SavedCopyButton';
import { IconButton } from '../ui/IconButton';
import { NoticeStrip } from '../ui/NoticeStrip';
import { QuoteText } from '../ui/QuoteText';
import { Section } from '../ui/Section';

const MAX_WINDOW_FRACTION = 0.38;

const MESSAGES: Record<PassageMismatch['outcome']['status'], string> = {
  changed: 'The wording has changed since you captured this.',
  missing: 'This passage is no longer on the page.',
  redirected: 'This address now leads to another site.',
};

function QuoteColumn({ label, quote }: { label: string; quote: string }): ReactElement {
  return (
    <View style={styles.column}>
      <Section label={label}>
        <QuoteText quote={quote} variant="listQuote" selectable />
      </Section>
    </View>
  );
}

interface PassageMismatchPanelProps {
  mismatch: PassageMismatch;
  onDismiss(): void;
}

/** Sets the saved quote beside what the page says now. */
export function PassageMismatchPanel({
  mismatch: { capture, outcome },
  onDismiss,
}: PassageMismatchPanelProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const currentText = outcome.status === 'redirected' ? '' : outcome.currentText;
  return (
    <View>
      <NoticeStrip icon="alert-circle" message={MESSAGES[outcome.status]}>
        <IconButton icon="x" label="Dismiss" color="supporting" onPress={onDismiss} />
      </NoticeStrip>
      <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={styles.content}>
        <View style={styles.columns}>
          <QuoteColumn label="Saved quote" quote={capture.quote} />
          {currentText !== '' && <QuoteColumn label="On the page now" quote={currentText} />}
        </View>
        <SavedCopyButton
          workspaceId={capture.workspaceId}
          url={capture.pageUrl}
          capture={capture}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
