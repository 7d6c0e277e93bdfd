import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../../design/layout';
import { useServices } from '../../hooks/appContext';
import { useWrite } from '../../hooks/useWrite';
import type { Capture } from '../../lib/models/capture';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Ticks an Action off. */
export function DoneCheckbox({ capture: { id, isDone } }: { capture: Capture }): ReactElement {
  const { repository, haptics } = useServices();
  const runWrite = useWrite();
  const color = isDone ? 'ink' : 'supporting';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={() => {
        haptics.signalSelection();
        void runWrite(() => repository.updateCapture(id, { isDone: !isDone }));
      }}
      style={styles.checkbox}
    >
      <Icon name={isDone ? 'check-square' : 'square'} size="row" color={color} />
      <AppText variant="chip" color={color}>
        Done
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
