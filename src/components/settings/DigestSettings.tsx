import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SPACE } from '../../design/layout';
import { useStores } from '../../hooks/appContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import type { DigestGrouping } from '../../lib/models/settings';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl, type Segment } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';

const GROUPINGS: Segment<DigestGrouping>[] = [
  { value: 'type', label: 'Group by type' },
  { value: 'source', label: 'Group by source' },
];

export function DigestSettings(): ReactElement {
  const settings = useStore(useStores().settings);
  const changeSettings = useChangeSettings();
  return (
    <RowGroup>
      <View style={{ padding: SPACE.xs }}>
        <SegmentedControl
          label="Digest grouping"
          segments={GROUPINGS}
          value={settings.digestGroupBy}
          onChange={(digestGroupBy) => changeSettings({ digestGroupBy })}
        />
      </View>
      <SwitchRow
        title="Include annotations"
        value={settings.digestIncludeAnnotations}
        onChange={(digestIncludeAnnotations) => changeSettings({ digestIncludeAnnotations })}
      />
      <SwitchRow
        title="Link to passages"
        detail="Source links open at the quote."
        value={settings.digestLinkToPassages}
        onChange={(digestLinkToPassages) => changeSettings({ digestLinkToPassages })}
      />
      <SwitchRow
        title="Add references"
        detail="A citation for each source."
        value={settings.digestIncludeReferences}
        onChange={(digestIncludeReferences) => changeSettings({ digestIncludeReferences })}
      />
    </RowGroup>
  );
}
