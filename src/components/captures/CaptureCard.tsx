import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIST_GAP, ROW_GAP, SPACE } from '../../design/layout';
import { useOpenCapture } from '../../hooks/captures/useOpenCapture';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import type { Capture } from '../../lib/models/capture';
import { formatUrl } from '../../lib/urls';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Excerpt } from '../ui/Excerpt';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CaptureSummary } from './CaptureSummary';
import { DoneCheckbox } from './DoneCheckbox';

interface CaptureCardProps {
  capture: Capture;
  searchText: string;
  /** Shown in results that span workspaces. */
  workspaceName?: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggleSelection?(capture: Capture): void;
}

function SourceLines({ capture, searchText, workspaceName }: CaptureCardProps): ReactElement {
  return (
    <>
      <AppText variant="chip" numberOfLines={searchText ? 2 : 1}>
        <Excerpt text={capture.pageTitle} searchText={searchText} />
      </AppText>
      <AppText variant="caption" color="supporting" numberOfLines={1}>
        {workspaceName && `${workspaceName} · `}
        {formatUrl(capture.pageUrl)}
      </AppText>
    </>
  );
}

function SelectableCard(props: CaptureCardProps): ReactElement {
  const { capture, searchText, isSelected, onToggleSelection } = props;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      feedback="card"
      onPress={() => onToggleSelection?.(capture)}
    >
      <Card isPadded={false} isEmphasized={isSelected}>
        <CaptureSummary capture={capture} searchText={searchText} />
        <Divider />
        <View style={styles.footer}>
          <View style={styles.source}>
            <SourceLines {...props} />
          </View>
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            color={isSelected ? 'ink' : 'supporting'}
          />
        </View>
      </Card>
    </Touchable>
  );
}

function OpenableCard(props: CaptureCardProps): ReactElement {
  const { capture, searchText, onToggleSelection } = props;
  const openCapture = useOpenCapture();
  const openInBrowser = useOpenInBrowser();
  return (
    <Card isPadded={false}>
      <Touchable
        feedback="row"
        onPress={() => openCapture(capture.id)}
        onLongPress={onToggleSelection && (() => onToggleSelection(capture))}
      >
        <CaptureSummary capture={capture} searchText={searchText} />
      </Touchable>
      <Divider />
      <View style={styles.footer}>
        <Touchable
          role="link"
          feedback="row"
          onPress={() =>
            openInBrowser({ workspaceId: capture.workspaceId, url: capture.pageUrl, capture })
          }
          style={styles.source}
        >
          <SourceLines {...props} />
        </Touchable>
        {capture.type === 'action' && <DoneCheckbox capture={capture} />}
      </View>
    </Card>
  );
}

export const CaptureCard = memo(function CaptureCard(props: CaptureCardProps): ReactElement {
  return (
    <View role="article" style={styles.cell}>
      {props.isSelected === undefined ? <OpenableCard {...props} /> : <SelectableCard {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: LIST_GAP },
  footer: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP, paddingHorizontal: SPACE.md },
  source: { flex: 1, paddingVertical: LIST_GAP },
});
