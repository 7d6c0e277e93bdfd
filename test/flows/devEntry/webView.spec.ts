import { ARTICLE_QUOTES, expect, SAMPLE_PAGES, test, type AppDriver } from '../support';

const { article, login, patent, policy } = SAMPLE_PAGES;

async function openPage(app: AppDriver, url: string) {
  await app.createWorkspace('Climate policy');
  await app.openAddress(url);
  return app.view.getPage();
}

/** Returns the red channel of the top left pixel that the app shows for the page. */
function readFirstPixel(app: AppDriver) {
  return app.view.locator
    .locator('canvas')
    .evaluate(
      (canvas: HTMLCanvasElement) => canvas.getContext('2d')!.getImageData(0, 0, 1, 1).data[0],
    );
}

test('the wheel scrolls the page', async ({ app, page }) => {
  const webPage = await openPage(app, article.url);

  await app.view.locator.hover();
  await page.mouse.wheel(0, 300);

  await expect.poll(() => webPage.evaluate(() => scrollY)).toBe(300);
});

test('pasted text reaches the focused field', async ({ app, page, context }) => {
  const webPage = await openPage(app, login.url);
  await context.grantPermissions(['clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('Économie 水'));
  await app.view.clickText('Username');
  await expect(webPage.getByLabel('Username')).toBeFocused();

  await page.keyboard.press('ControlOrMeta+v');

  await expect(webPage.getByLabel('Username')).toHaveValue('Économie 水');
});

test('a drag selects text in a frame', async ({ app }) => {
  const quote = 'The reel needs no motor and no attendant.';
  const webPage = await openPage(app, patent.url);

  await app.view.selectText(quote);

  expect(await webPage.frames()[1].evaluate(() => String(getSelection()))).toBe(quote);
});

test('a drag selects text that is longer than the view', async ({ app, site }) => {
  const webPage = await openPage(app, site.serveFile('/', '<p style="height: 300vh">First<p>Last'));

  await app.view.selectText('First Last');

  expect(await webPage.evaluate(() => String(getSelection()))).toMatch(/^First\s+Last$/);
});

test('the page still takes input after a link to another program', async ({ app, site }) => {
  const webPage = await openPage(app, site.serveFile('/', '<a href="tel:123">Call</a><p>Text'));
  await app.view.clickText('Call');
  await expect(app.getText("This link type isn't supported.")).toBeVisible();

  await app.view.selectText('Text');

  expect(await webPage.evaluate(() => String(getSelection()))).toBe('Text');
});

test("the streamed frames follow the app's colour scheme", async ({ app, page, site }) => {
  const style = 'color-scheme: light dark; background: light-dark(white, black)';
  await openPage(app, site.serveFile('/', `<html style="${style}">`));
  await expect.poll(() => readFirstPixel(app)).toBe(255);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => readFirstPixel(app)).toBe(0);
});

test('resizing the window resizes the page without reloading it', async ({ app, page, site }) => {
  const webPage = await openPage(app, site.serveFile('/page', 'Text'));

  await page.setViewportSize({ width: 600, height: 500 });

  await expect.poll(() => webPage.evaluate(() => innerWidth)).toBe(600);
  expect(site.requestedPaths.filter((path) => path === '/page')).toHaveLength(1);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  async function createTouchSender({ page }: AppDriver) {
    const session = await page.context().newCDPSession(page);
    return (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      ...touchPoints: { x: number; y: number }[]
    ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  test('a tap follows a link', async ({ app }) => {
    await openPage(app, policy.url);
    const { position } = await app.view.locateText({ text: 'Rates', matchIndex: 0, edge: 'start' });

    await app.view.locator.tap({ position });

    await expect(app.addressField).toHaveValue(`${policy.url}rates`);
  });

  test('a drag scrolls the page', async ({ app }) => {
    const webPage = await openPage(app, article.url);
    const sendTouch = await createTouchSender(app);

    // Sent together, so that a slow machine cannot turn the drag into a long press.
    await Promise.all([
      sendTouch('touchStart', { x: 200, y: 500 }),
      sendTouch('touchMove', { x: 200, y: 300 }),
    ]);
    await sendTouch('touchEnd');

    await expect.poll(() => webPage.evaluate(() => scrollY)).toBe(200);
  });

  test('a long press selects a word and a drag extends the selection', async ({ app }) => {
    const webPage = await openPage(app, article.url);
    const sendTouch = await createTouchSender(app);
    const readSelection = () => webPage.evaluate(() => String(getSelection()).trim());
    const text = ARTICLE_QUOTES[0].replace(/\.$/, '');
    const start = await app.view.locateText({ text, matchIndex: 0, edge: 'start' });
    const end = await app.view.locateText({ text, matchIndex: 0, edge: 'end' });

    await sendTouch('touchStart', start.point);
    await expect.poll(readSelection).toBe('Emissions');
    await sendTouch('touchMove', { ...end.point, x: end.point.x - 15 });
    await sendTouch('touchEnd');

    await expect.poll(readSelection).toBe(text);
  });
});
