import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ROW_GAP } from '../../design/layout';
import { useCaptureSheet } from '../../hooks/captures/useCaptureSheet';
import { formatSourceTitle } from '../../lib/models/capture';
import { formatNumber } from '../../lib/numbers';
import type { CaptureSheetContent } from '../../lib/store/captureSheet';
import { formatUrl } from '../../lib/urls';
import { MAX_QUOTE_LENGTH } from '../../protocol/constants';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/FormSheet';
import { QuoteText } from '../ui/QuoteText';
import { TextField } from '../ui/TextField';
import { AnnotationField, SelectedTypeRule } from './CaptureFields';
import { TypeSelector } from './TypeSelector';

/** Six and a half lines, so that a cut line shows that the quote scrolls. */
const MAX_QUOTE_HEIGHT = 182;

export function CaptureSheet({ content }: { content: CaptureSheetContent }): ReactElement {
  const { draft, isTruncated } = content;
  const { control, saveError, saveCapture, discardCapture } = useCaptureSheet(content);

  return (
    <FormSheet
      accessibilityLabel="Capture"
      saveError={saveError}
      onSave={saveCapture}
      onCancel={discardCapture}
    >
      <View style={styles.citation}>
        {draft.isTyped ? (
          <TextField
            control={control}
            name="quote"
            label="Quote"
            placeholder="Type or paste the quote"
            hint="This quote will be marked as typed."
            multiline
            autoFocus
          />
        ) : (
          <SelectedTypeRule control={control}>
            <ScrollView
              tabIndex={0}
              nestedScrollEnabled
              alwaysBounceVertical={false}
              style={styles.quote}
            >
              <QuoteText quote={draft.quote} variant="sheetQuote" />
            </ScrollView>
          </SelectedTypeRule>
        )}
        {isTruncated && (
          <AppText variant="detail" color="supporting">
            {`The selection was truncated to ${formatNumber(MAX_QUOTE_LENGTH)} characters.`}
          </AppText>
        )}
        <View>
          <AppText variant="rowTitle" numberOfLines={3}>
            {formatSourceTitle(draft)}
          </AppText>
          <AppText variant="detail" color="supporting" numberOfLines={2}>
            {formatUrl(draft.pageUrl)}
          </AppText>
        </View>
      </View>
      <TypeSelector control={control} />
      <AnnotationField control={control} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  citation: { gap: ROW_GAP },
  quote: { maxHeight: MAX_QUOTE_HEIGHT },
});
