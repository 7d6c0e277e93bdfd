import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../design/icons';
import { SPACE } from '../../design/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SectionProps {
  label: string;
  icon?: IconName;
  children?: ReactNode;
}

/** An uppercase label above its content. */
export function Section({ label, icon, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size="inline" color="supporting" />}
        <AppText role="heading" variant="sectionLabel" color="supporting" style={styles.label}>
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flexShrink: 1 },
});
