import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getTint } from '../../design/colors';
import { SPACE } from '../../design/layout';
import { useTheme } from '../../hooks/useTheme';
import type { MenuAction } from './ActionMenu';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 76;

/** Props that offer a row's swipe `actions` to screen readers. Spread them on its main control. */
export function getAccessibilityActionProps(actions: MenuAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

interface SwipeableRowProps {
  actions: MenuAction[];
  /** The row ignores presses while `isSwiped`, so that releasing a swipe does not open it. */
  children(isSwiped: boolean): ReactNode;
}

/** Reveals `actions` when swiped to the left. They are mounted only while the row is open. */
export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderAction(action: MenuAction, swipeable: SwipeableMethods): ReactElement {
    const color = action.isDestructive ? 'danger' : 'ink';
    const backgroundColor = action.isDestructive ? getTint(colors.danger) : colors.buttonFill;
    return (
      <Touchable
        key={action.label}
        feedback="row"
        onPress={() => {
          swipeable.close();
          action.onPress();
        }}
        style={[styles.action, { backgroundColor }]}
      >
        <Icon name={action.icon} size="row" color={color} />
        <AppText variant="badge" color={color} maxFontSizeMultiplier={1.2}>
          {action.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.page }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isOpen && actions.map((action) => renderAction(action, swipeable))}
        </View>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
