import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GAP, SPACE } from '../../design/layout';
import type {
  BackupPreview,
  HypothesisPreview,
  ImportPreview,
} from '../../lib/backup/importPreview';
import { formatDateTime } from '../../lib/dates';
import { formatNumber } from '../../lib/numbers';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { Tile } from '../ui/Tile';

const MAX_LISTED_NAME_COUNT = 10;

interface SummaryContent {
  title: string;
  rows: { label: string; value: string; detail?: string }[];
  explanation: string;
}

function formatNames(names: string[]): string {
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(' · ');
  return unlistedCount > 0 ? `${listedNames} and ${formatNumber(unlistedCount)} more` : listedNames;
}

function describeBackup({ manifest, workspaceNames }: BackupPreview): SummaryContent {
  const { workspaces, captures, trail, settings } = manifest.recordCounts;
  return {
    title: settings > 0 ? 'Ibid backup' : 'Shared workspace',
    rows: [
      { label: 'Created', value: formatDateTime(manifest.createdAt) },
      { label: 'Workspaces', value: formatNumber(workspaces), detail: formatNames(workspaceNames) },
      { label: 'Captures', value: formatNumber(captures) },
      { label: 'Trail pages', value: formatNumber(trail) },
      { label: 'Saved copies and PDFs', value: formatNumber(manifest.fileCount) },
      { label: 'Settings', value: settings > 0 ? 'Included' : 'Not included' },
    ],
    explanation:
      'Importing adds to what you have. Where an item is both here and in the file, the newer edit is kept.',
  };
}

function describeHypothesisExport(preview: HypothesisPreview): SummaryContent {
  const { workspaceName, captureCount, sourceCount, notices } = preview;
  return {
    title: 'Hypothesis export',
    rows: [
      { label: 'Captures', value: formatNumber(captureCount) },
      { label: 'Sources', value: formatNumber(sourceCount) },
      { label: 'Left out or changed', value: formatNumber(notices.length) },
    ],
    explanation:
      captureCount > 0
        ? `Quotes, notes, tags and dates go into the workspace “${workspaceName}”, highlighted on their pages.`
        : 'This file holds no quotes that can be imported.',
  };
}

interface ImportSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

export function ImportSummary({ fileName, preview }: ImportSummaryProps): ReactElement {
  const { title, rows, explanation } =
    preview.kind === 'backup' ? describeBackup(preview) : describeHypothesisExport(preview);
  return (
    <View style={styles.summary}>
      <View style={styles.file}>
        <Tile size={44}>
          <Icon name={preview.kind === 'backup' ? 'archive' : 'file-text'} />
        </Tile>
        <View style={styles.fileText}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="fileName" color="supporting">
            {fileName}
          </AppText>
        </View>
      </View>
      <RowGroup>
        {rows.map(({ label, value, detail }) => (
          <View key={label} accessible style={styles.row}>
            <AppText>{label}</AppText>
            <AppText variant="rowTitle">{value}</AppText>
            {!!detail && (
              <AppText variant="detail" color="supporting" style={styles.detail}>
                {detail}
              </AppText>
            )}
          </View>
        ))}
      </RowGroup>
      <AppText variant="detail" color="supporting">
        {explanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  file: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  fileText: { flex: 1, gap: SPACE.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: ROW_GAP,
    paddingHorizontal: SPACE.md,
    paddingVertical: ROW_GAP,
  },
  detail: { width: '100%' },
});
