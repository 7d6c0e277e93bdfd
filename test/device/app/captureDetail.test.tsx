import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCapture } from '../../unit/digest/support';
import { advanceTime, pressButton, renderBrowser } from '../support/renderBrowser';

async function openCaptureDetail() {
  const { repository, workspaceId } = await renderBrowser();
  const capture = await act(() => repository.addCapture(createCapture({ workspaceId })));
  await pressButton(/^Captures/);
  fireEvent.press(await screen.findByText(capture.quote));
  return { repository, capture, annotationField: await screen.findByLabelText('Annotation') };
}

test('leaving an over-long annotation offers to copy it', async () => {
  const { annotationField } = await openCaptureDetail();
  fireEvent.changeText(annotationField, 'a'.repeat(2001));
  await advanceTime();

  await pressButton('Go back');

  expect(await screen.findByText('The annotation was too long to save')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('an edit that failed to save can be retried after leaving', async () => {
  const { repository, capture, annotationField } = await openCaptureDetail();
  await repository.setWritesFailing(true);
  fireEvent.changeText(annotationField, 'A note');
  await advanceTime();
  await pressButton('Go back');
  await screen.findByText("Couldn't save, try again");

  await repository.setWritesFailing(false);
  await pressButton('Retry');

  expect(await repository.getCapture(capture.id)).toMatchObject({ annotation: 'A note' });
});
