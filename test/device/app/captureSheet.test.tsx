import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderPage } from '../support/renderBrowser';

const PAGE = { url: 'https://example.org/levy', title: 'Levy study' };
const SELECTION = {
  text: 'A quote',
  isTruncated: false,
  anchor: null,
  textFragment: null,
  pdfPage: null,
};

async function openCaptureSheet(selection = SELECTION) {
  const app = await renderPage(PAGE.url, PAGE.title);
  app.webView.postMessage({ kind: 'selection', text: 'A quo', ...PAGE });
  await pressButton('Capture Quote');
  app.webView.answerRequest('getSelection', selection);
  fireEvent.changeText(await screen.findByLabelText('Annotation'), 'A note');
  return app;
}

test('the sheet shows the selection at the time of the tap, and keeps it', async () => {
  const { webView } = await openCaptureSheet();

  webView.postMessage({ kind: 'selection', text: 'Later text', ...PAGE });

  expect(screen.getByText('A quote')).toBeOnTheScreen();
});

test('the sheet notes a truncated selection', async () => {
  await openCaptureSheet({ ...SELECTION, isTruncated: true });

  expect(screen.getByText('The selection was truncated to 5,000 characters.')).toBeOnTheScreen();
});

test('typed text is stored while the sheet is open', async () => {
  const { repository, workspaceId } = await openCaptureSheet();

  await advanceTime();

  expect(await repository.listDrafts(workspaceId)).toMatchObject([{ annotation: 'A note' }]);
});

test('a failed write shows the error and keeps the input', async () => {
  const { repository } = await openCaptureSheet();
  await repository.setWritesFailing(true);

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Annotation')).toHaveDisplayValue('A note');
});

test('Save succeeds after a failed write', async () => {
  const { repository, workspaceId } = await openCaptureSheet();
  await repository.setWritesFailing(true);
  await pressButton('Save');

  await repository.setWritesFailing(false);
  await pressButton('Save');

  expect(await repository.listPageCaptures(workspaceId, PAGE.url)).toMatchObject([
    { annotation: 'A note' },
  ]);
});
