import { SAMPLE_PAGES } from '../../../dev/samples/catalog';
import type { AppDriver } from './appDriver';

/** Signs in to the sample library by typing into its form. Starts in a workspace's Browser. */
export async function signInToLibrary(app: AppDriver) {
  const { keyboard } = app.page;
  await app.openAddress(SAMPLE_PAGES.login.url);
  await app.view.clickText('Username');
  await (await app.view.getPage()).locator('input:focus').waitFor();
  await keyboard.type('reader');
  await keyboard.press('Tab');
  await keyboard.type('sample');
  await keyboard.press('Enter');
  await app.view.waitForText(SAMPLE_PAGES.login.title);
  await app.getButton('Reload').waitFor();
}
