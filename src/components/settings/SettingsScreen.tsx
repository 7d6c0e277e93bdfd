import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../design/layout';
import { useSetting } from '../../hooks/appContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import type { SearchEngine } from '../../lib/models/settings';
import { BackupSettings } from '../backup/BackupSettings';
import { SavedCopySettings } from '../savedCopies/SavedCopySettings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';
import { SegmentedControl, type Segment } from '../ui/SegmentedControl';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { DigestSettings } from './DigestSettings';

const SEARCH_ENGINE_SEGMENTS: Segment<SearchEngine>[] = [
  { value: 'duckduckgo', label: 'DuckDuckGo' },
  { value: 'google', label: 'Google' },
  { value: 'bing', label: 'Bing' },
];

export function SettingsScreen(): ReactElement {
  const searchEngine = useSetting('searchEngine');
  const changeSettings = useChangeSettings();
  return (
    <ScrollScreen title="Settings">
      <Section icon="search" label="Search">
        <Card style={styles.segments}>
          <SegmentedControl
            label="Search engine"
            segments={SEARCH_ENGINE_SEGMENTS}
            value={searchEngine}
            onChange={(value) => changeSettings({ searchEngine: value })}
          />
        </Card>
      </Section>
      <Section icon="file-text" label="Digest">
        <DigestSettings />
      </Section>
      <BackupSettings />
      <SavedCopySettings />
      <Section icon="info" label="About">
        <RowGroup>
          <ListRow
            icon="shield"
            title="Privacy"
            trailing={<Icon name="chevron-right" size="row" color="supporting" />}
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
      </Section>
      <Section icon="database" label="Data">
        <RowGroup>
          <DeleteAllDataRow />
        </RowGroup>
      </Section>
      <AppText variant="caption" color="supporting" style={styles.version}>
        Ibid {Constants.expoConfig?.version}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  segments: { padding: SPACE.xs },
  version: { textAlign: 'center' },
});
