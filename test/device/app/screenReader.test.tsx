import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButton, renderPage } from '../support/renderBrowser';

async function runAccessibilityAction(element, actionName) {
  expect(element.props.accessibilityActions).toContainEqual({
    name: actionName,
    label: actionName,
  });
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

test('a trail entry can be removed without a swipe, and the toast is announced', async () => {
  const { listVisits } = await renderPage('https://example.org/levy', 'Levy study');
  await pressButton('Trail');

  await runAccessibilityAction(screen.getByRole('link', { name: /Levy study/ }), 'Remove');

  expect(await listVisits()).toEqual([]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Removed from trail');
});

test('a workspace can be duplicated without a swipe', async () => {
  await renderPage('https://example.org/levy', 'Levy study');
  await pressButton('Workspaces');

  await runAccessibilityAction(
    await screen.findByRole('button', { name: /0 captures/ }),
    'Duplicate',
  );

  expect(screen.getByText('Climate policy copy')).toBeOnTheScreen();
});
