import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../design/layout';
import { useServices, useShowToast } from '../../hooks/appContext';
import { getShareAnchor, useShareText } from '../../hooks/useShareText';
import { EXPORT_FORMATS, type ExportFormat } from '../../lib/citations/exportFormats';
import type { ShareOptions } from '../../services/files';
import { exportSources } from '../../workflows/sources/exportSources';
import { Button } from '../ui/Button';
import { FooterBar } from '../ui/FooterBar';
import { Section } from '../ui/Section';

export function SourceExportBar({ workspaceId }: { workspaceId: string }): ReactElement {
  const services = useServices();
  const shareText = useShareText();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  async function shareSources(format: ExportFormat, anchor: ShareOptions['anchor']): Promise<void> {
    setIsExporting(true);
    try {
      await shareText({ ...(await exportSources(services, workspaceId, format)), anchor });
    } catch {
      showToast("Couldn't export, try again", { kind: 'error' });
    }
    setIsExporting(false);
  }

  return (
    <FooterBar>
      <Section label="Export" icon="share">
        <View style={styles.formats}>
          {EXPORT_FORMATS.map((format) => (
            <Button
              key={format.label}
              label={format.label}
              aria-label={`Export ${format.label}`}
              isCompact
              disabled={isExporting}
              onPress={(event) => void shareSources(format, getShareAnchor(event))}
              style={styles.format}
            />
          ))}
        </View>
      </Section>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  format: { flexGrow: 1 },
});
