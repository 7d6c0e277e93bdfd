import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useScrollContentStyle } from '../../hooks/useLayout';
import type { AnnotationNotice } from '../../lib/backup/hypothesis/parseExport';
import type { ImportPreview } from '../../lib/backup/importPreview';
import { formatNumber } from '../../lib/numbers';
import type { ImportFlowState, ReviewStep } from '../../lib/store/importFlow';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorText } from '../ui/ErrorText';
import { FooterBar } from '../ui/FooterBar';
import { Section } from '../ui/Section';
import { AnnotationNoticeCard } from './AnnotationNoticeCard';
import { ImportSummary } from './ImportSummary';
import { TaskProgress } from './TaskProgress';

interface NoticeSection {
  key: string;
  data: AnnotationNotice[];
}

function getNoticeSections(preview: ImportPreview): NoticeSection[] {
  if (preview.kind === 'backup') return [];
  return [
    { key: "Won't be imported", data: preview.notices.filter(({ capture }) => !capture) },
    { key: 'Will be changed', data: preview.notices.filter(({ capture }) => capture) },
  ].filter(({ data }) => data.length > 0);
}

export function ImportReview({
  step,
  progress,
  startImport,
  cancelImport,
  discardFile,
}: ImportFlowState & { step: ReviewStep }): ReactElement {
  const { preview } = step.preparedImport;
  const contentStyle = useScrollContentStyle();
  const sections = useMemo(() => getNoticeSections(preview), [preview]);
  const isImporting = step.phase === 'importing';
  const isEmpty = preview.kind === 'hypothesis' && preview.captureCount === 0;

  return (
    <>
      <SectionList
        tabIndex={0}
        sections={sections}
        keyExtractor={({ position }) => String(position)}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<ImportSummary fileName={step.fileName} preview={preview} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <Section label={`${section.key} · ${formatNumber(section.data.length)}`} />
          </View>
        )}
        renderItem={({ item }) => <AnnotationNoticeCard notice={item} />}
      />
      <FooterBar>
        <ErrorText message={step.errorMessage} />
        {isImporting && <TaskProgress label="Importing" progress={progress} />}
        {/* The buttons stay in position, so that a double tap on Import does not reach Cancel. */}
        <ButtonRow>
          <Button label="Cancel" onPress={isImporting ? cancelImport : discardFile} />
          <Button
            label="Import"
            variant="solid"
            disabled={isEmpty}
            isBusy={isImporting}
            onPress={startImport}
          />
        </ButtonRow>
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: SPACE.lg },
});
