import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useBrowser, useBrowserState } from '../../hooks/browser/browserContext';
import { PICK_PDF_LABEL, usePickPdf } from '../../hooks/browser/usePickPdf';
import { useScrollContentStyle } from '../../hooks/useLayout';
import { useQuery } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatDate } from '../../lib/dates';
import { formatByteCount } from '../../lib/savedCopies/byteCounts';
import { formatUrl } from '../../lib/urls';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { DestinationRow } from './DestinationRow';

function LocalFiles(): ReactElement | null {
  const { repository } = useServices();
  const { workspaceId } = useBrowser();
  const files = useQuery(
    'savedCopies',
    useCallback(() => repository.listLocalFiles(workspaceId), [repository, workspaceId]),
  ).data;
  if (!files?.length) return null;
  return (
    <Section label="Files in this workspace">
      <RowGroup>
        {files.map(({ id, url, byteCount, savedAt }) => (
          <DestinationRow
            key={id}
            icon="file-text"
            title={formatUrl(url)}
            detail={`${formatByteCount(byteCount)} · ${formatDate(savedAt)}`}
            url={url}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The screen for `about:blank`. It is empty while a page is loading in its place. */
export function StartPage(): ReactElement | null {
  const { workspaceId } = useBrowser();
  const workspace = useWorkspace(workspaceId).data;
  const isCovered = useBrowserState((state) => state.isLoading || state.addressDraft !== null);
  const contentStyle = useScrollContentStyle();
  const { isPicking, pickPdf } = usePickPdf();
  if (isCovered || !workspace) return null;
  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="screenTitle" style={styles.text}>
          {workspace.name}
        </AppText>
        <AppText color="supporting" style={[styles.text, styles.prompt]}>
          Search or enter an address above. Select text on any page to capture it as a quote.
        </AppText>
        <Button
          label={PICK_PDF_LABEL}
          icon="file-plus"
          variant="outline"
          isBusy={isPicking}
          style={styles.button}
          onPress={() => void pickPdf()}
        />
      </View>
      <LocalFiles />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    maxWidth: 520,
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xxl,
  },
  introduction: { alignItems: 'center', gap: SPACE.sm },
  text: { width: '100%', textAlign: 'center' },
  prompt: { maxWidth: 320 },
  button: { maxWidth: '100%', marginTop: SPACE.md },
});
