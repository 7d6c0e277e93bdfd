import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIST_GAP } from '../../design/layout';
import { useCaptureEditor } from '../../hooks/captures/useCaptureEditor';
import { useDeleteCaptures } from '../../hooks/captures/useDeleteCaptures';
import { SAVE_FAILED_MESSAGE } from '../../lib/messages';
import type { Capture } from '../../lib/models/capture';
import { CaptureSourceCard } from '../sources/CaptureSourceCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { ErrorText } from '../ui/ErrorText';
import { FormScrollView } from '../ui/FormScrollView';
import { QuoteText } from '../ui/QuoteText';
import { CaptureCopyActions } from './CaptureCopyActions';
import { AnnotationField, SelectedTypeRule } from './CaptureFields';
import { DoneCheckbox } from './DoneCheckbox';
import { TypeSelector } from './TypeSelector';

interface CaptureEditorProps {
  capture: Capture;
  onDeleted(): void;
}

export function CaptureEditor({ capture, onDeleted }: CaptureEditorProps): ReactElement {
  const { control, status, retrySave, flushEdits } = useCaptureEditor(capture);
  const deleteCaptures = useDeleteCaptures();

  async function deleteCapture(): Promise<void> {
    flushEdits();
    if (await deleteCaptures([capture.id])) onDeleted();
  }

  return (
    <FormScrollView>
      <View style={styles.group}>
        <SelectedTypeRule control={control}>
          <QuoteText quote={capture.quote} variant="detailQuote" selectable />
        </SelectedTypeRule>
        {capture.isTyped && (
          <AppText variant="detail" color="supporting">
            Typed, not selected from the page.
          </AppText>
        )}
      </View>
      <Divider />
      <View style={styles.group}>
        <TypeSelector control={control} />
        {capture.type === 'action' && <DoneCheckbox capture={capture} />}
      </View>
      <View style={styles.group}>
        <AnnotationField
          control={control}
          hint={status === 'saved' ? 'Saved' : 'Changes save as you type.'}
        />
        {status === 'failed' && (
          <>
            <ErrorText message={SAVE_FAILED_MESSAGE} />
            <Button label="Retry" isCompact onPress={retrySave} />
          </>
        )}
      </View>
      <CaptureSourceCard capture={capture} />
      <View style={styles.group}>
        <CaptureCopyActions capture={capture} />
        <Button label="Delete capture" variant="dangerText" onPress={() => void deleteCapture()} />
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({ group: { gap: LIST_GAP } });
