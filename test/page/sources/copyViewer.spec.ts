import { createAppearanceScript } from '../../../src/protocol/copyViewer';
import { APPEARANCE } from '../../fixtures/sources';
import { expect, test } from '../support';
import { createParagraphs, openCopy } from './copies';

test('active content in a stored file neither runs nor loads', async ({ webView, site }) => {
  await openCopy(
    webView,
    site,
    `<p onclick="window.hasRun = true" style="background:url(/style)">Rates fell.</p>
    </script><script>window.hasRun = true</script><img src="/image" onerror="window.hasRun = true">
    <link rel="stylesheet" href="/sheet"><style>@import "/import";</style><iframe src="/frame"></iframe>
    <meta http-equiv="refresh" content="0;url=/refresh"><form action="/form"><input></form>
    <svg><image href="/svg"/></svg><a href="javascript:alert(1)">Link</a>`,
  );
  const bodyHtml = await webView.evaluate(() => document.body.innerHTML.replace(/>\s+</g, '><'));
  expect(bodyHtml).toBe('<p>Rates fell.</p><a>Link</a>');
  expect(await webView.evaluate(() => 'hasRun' in window)).toBe(false);
  expect(site.requestedPaths).toEqual(['/viewer']);
});

test('the policy blocks a request and a handler that bypass the sanitiser', async ({
  webView,
  site,
}) => {
  await openCopy(webView, site, '<p>Rates fell.</p>');
  const hasRun = await webView.evaluate(async () => {
    document.body.innerHTML = '<img src="/image" onerror="window.hasRun = true">';
    await new Promise((resolve) => document.images[0].addEventListener('error', resolve));
    return 'hasRun' in window;
  });
  expect(hasRun).toBe(false);
  expect(site.requestedPaths).toEqual(['/viewer']);
});

test('the embedded serif font is loaded before the copy is shown', async ({ webView, site }) => {
  await openCopy(webView, site, '<p>Rates fell.</p>');
  expect(await webView.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    'loaded',
    'loaded',
  ]);
});

test('a link is handed to the app instead of being followed', async ({ webView, site }) => {
  await openCopy(webView, site, `<a href="${site.origin}/next">Next</a>`);
  await webView.evaluate(() => document.links[0].click());
  expect(await webView.listRawMessages()).toContainEqual({
    kind: 'openLink',
    href: `${site.origin}/next`,
  });
  expect(site.requestedPaths).toEqual(['/viewer']);
});

test('a footnote link scrolls within the copy', async ({ webView, site }) => {
  await openCopy(webView, site, `<a href="#p30">1</a>${createParagraphs(60)}`);
  await webView.evaluate(() => document.links[0].click());
  expect(Math.abs((await webView.getRectangle('#p30')).top)).toBeLessThan(2);
});

test('a larger text size keeps the reading position', async ({ webView, site }) => {
  await openCopy(webView, site, createParagraphs(60));
  await webView.evaluate(() => scrollTo(0, document.getElementById('p30')!.offsetTop - 110));
  const before = await webView.getRectangle('#p30');
  await webView.injectScript(createAppearanceScript({ ...APPEARANCE, fontSize: '32px' }));
  const after = await webView.getRectangle('#p30');
  expect(after.height).toBeGreaterThan(before.height);
  expect(Math.abs(after.top - before.top)).toBeLessThan(60);
});
