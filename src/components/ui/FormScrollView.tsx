import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACE } from '../../design/layout';
import { useScrollContentStyle } from '../../hooks/useLayout';

/** A scrolling column that keeps the focused field and its error above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACE.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      nestedScrollEnabled
      contentContainerStyle={[contentStyle, { gap: SPACE.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
