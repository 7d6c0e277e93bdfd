import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../design/layout';
import { useCitationForm, type CitationFormState } from '../../hooks/sources/useCitationForm';
import { getCorrections } from '../../lib/citations/citationForm';
import { formatReference } from '../../lib/citations/formatReference';
import type { Source } from '../../lib/models/source';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormScrollView } from '../ui/FormScrollView';
import { NoticeStrip } from '../ui/NoticeStrip';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { CitationFields } from './CitationFields';

interface ReferencePreviewProps extends Pick<CitationFormState, 'control' | 'initialValues'> {
  source: Source;
}

function ReferencePreview({ source, control, initialValues }: ReferencePreviewProps): ReactElement {
  const corrections = useWatch({
    control,
    compute: (values) => getCorrections(initialValues, values),
  });
  return (
    <Section label="Reference">
      <Card>
        <AppText variant="listQuote" selectable>
          {formatReference({ ...source, metadata: { ...source.metadata, ...corrections } })}
        </AppText>
      </Card>
    </Section>
  );
}

/** Save and its error are in the header, where no keyboard can cover them. */
export function CitationForm({ source }: { source: Source }): ReactElement {
  const {
    control,
    initialValues,
    saveError,
    saveChanges,
    isConfirmingDiscard,
    discardChanges,
    keepEditing,
  } = useCitationForm(source);
  return (
    <>
      <ScreenHeader title="Citation">
        <Button label="Save" variant="solid" isCompact onPress={saveChanges} style={styles.save} />
      </ScreenHeader>
      {saveError && <NoticeStrip icon="alert-circle" message={saveError} />}
      <FormScrollView>
        <CitationFields control={control} />
        <ReferencePreview source={source} control={control} initialValues={initialValues} />
      </FormScrollView>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard changes?"
          message="Your corrections to this citation haven't been saved."
          confirmLabel="Discard"
          onConfirm={discardChanges}
          onCancel={keepEditing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ save: { marginRight: SPACE.sm, paddingHorizontal: SPACE.lg } });
