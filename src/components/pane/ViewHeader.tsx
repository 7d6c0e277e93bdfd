import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { InsidePaneContext } from '../../hooks/useLayout';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AppText } from '../ui/AppText';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ViewHeaderProps {
  workspaceId: string;
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

function PaneHeader({ workspaceId, children }: ViewHeaderProps): ReactElement {
  const { data: workspace } = useWorkspace(workspaceId);
  return (
    <View style={styles.header}>
      <AppText variant="sectionLabel" color="supporting" numberOfLines={1} style={styles.name}>
        {workspace?.name}
      </AppText>
      {children}
    </View>
  );
}

/** The header of Captures, Trail or Digest. In the pane a tab is the title, so it names the workspace. */
export function ViewHeader(props: ViewHeaderProps): ReactElement {
  if (use(InsidePaneContext)) return <PaneHeader {...props} />;
  return <ScreenHeader title={props.title}>{props.children}</ScreenHeader>;
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
