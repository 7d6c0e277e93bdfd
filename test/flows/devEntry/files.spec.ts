import { createSamplePdf } from '../../../dev/samples/articlePdf';
import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, test } from '../support';

test('a picked PDF opens offline, although its viewer is imported lazily', async ({ app }) => {
  await app.createWorkspace('Climate policy');
  await app.setOffline(true);

  const openPicker = () => app.getButton('Open a PDF from Files').click();
  await app.pickFile(openPicker, 'levy.pdf', await createSamplePdf());

  await expect((await app.view.getPage()).getByText('Emissions at berth')).toBeVisible();
});

test('a second export replaces the file of the first', async ({ app }) => {
  const exportDigest = () => app.receiveSharedFile(() => app.getButton('Export').click());
  await app.createWorkspace('Climate policy');
  await app.openAddress(SAMPLE_PAGES.article.url);
  await app.captureQuote(ARTICLE_QUOTES[0]);
  await app.getButton('Digest').click();
  await exportDigest();
  await app.getButton('Go back').click();
  await app.captureQuote(ARTICLE_QUOTES[1]);
  await app.getButton('Digest').click();

  const file = await exportDigest();

  expect(file.bytes.toString()).toContain(ARTICLE_QUOTES[1]);
});
