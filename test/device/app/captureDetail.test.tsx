import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCapture } from '../../unit/digest/support';
import { advanceTime, pressButton, renderBrowser, renderPage } from '../support/renderBrowser';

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

test('a page that floods highlight taps cannot keep reopening the detail', async () => {
  const { repository, workspaceId, webView } = await renderPage('https://example.org/levy', 'Levy');
  const anchor = { exact: 'A quote', prefix: '', suffix: '' };
  await act(() => repository.addCapture(createCapture({ workspaceId, anchor })));
  await advanceTime();
  const postTap = () => webView.postMessage({ kind: 'highlightTap', key: 0 });
  for (let tapCount = 0; tapCount < 10; tapCount++) postTap();
  await screen.findByLabelText('Annotation');

  await pressButton('Go back');
  postTap();
  await advanceTime();

  expect(screen.queryByLabelText('Annotation')).toBeNull();
});
