import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACE } from '../../design/layout';
import { useScrollContentStyle } from '../../hooks/useLayout';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A titled screen of sections that has no text field. */
export function ScrollScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView tabIndex={0} contentContainerStyle={[contentStyle, { gap: SPACE.lg }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}
