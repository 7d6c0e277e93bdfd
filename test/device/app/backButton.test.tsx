import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { createDraft } from '../../contracts/support/records';
import { IS_IOS } from '../support/platformReplay';
import { advanceTime, getButton, pressButton, renderBrowser } from '../support/renderBrowser';

const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1180;

async function renderCaptures(width: number) {
  Dimensions.set({ window: { width, height: 820, scale: 2, fontScale: 1 } });
  const { repository, workspaceId } = await renderBrowser();
  await act(() => repository.addCapture(createDraft(workspaceId, { quote: 'A quote' })));
  await pressButton('Captures');
  await advanceTime();
}

/** Presses Android's Back button, or on iOS the control named `iosButtonName`. */
async function goBack(iosButtonName: string) {
  if (IS_IOS) await pressButton(iosButtonName);
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('going back from selection mode stays in the list', async () => {
  await renderCaptures(PHONE_WIDTH);
  await pressButton('Select');

  await goBack('Cancel');

  expect(getButton('Select')).toBeVisible();
});

test("going back from the pane's capture shows the pane's list", async () => {
  await renderCaptures(TABLET_WIDTH);
  fireEvent.press(screen.getByText('A quote'));
  await screen.findByLabelText('Annotation');

  await goBack('Go back');

  expect(getButton('Select')).toBeVisible();
});
