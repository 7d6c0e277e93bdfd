import type { Site } from '../../page/support/site';
import type { AppDriver } from '../support';

export const TITLE = 'The levy and the river';
export const FIRST_QUOTE = 'The levy was first collected in spring.';
export const LAST_QUOTE = 'Flood damage fell by a third.';
export const SAVED_COPY_LABEL = /^Saved copy from \d+ \w+ \d{4}$/;

const FILLER = '<p>The board paid for dikes, pumps and sluices, and published its accounts.</p>';

const ARTICLE_HTML = `<!doctype html><title>${TITLE}</title>
  <meta name="citation_title" content="${TITLE}">
  <meta name="citation_author" content="Anne Larivière">
  <meta name="citation_date" content="2019/04/22">
  <meta name="citation_doi" content="10.5555/x1">
  <article><h1>${TITLE}</h1><p>${FIRST_QUOTE}</p>
  <p><a href="/accounts">Annual figures</a> or <a href="mailto:board@example.org">write to us</a></p>
  ${FILLER.repeat(15)}<h2>Halfway</h2>${FILLER.repeat(15)}<p>${LAST_QUOTE}</p></article>`;

export async function captureArticle(app: AppDriver, site: Site) {
  await app.createWorkspace('Water policy');
  await app.openAddress(site.serveFile('/levy', ARTICLE_HTML));
  await app.captureQuote(LAST_QUOTE);
}

/** Starts in the Browser. */
export async function openCapture(app: AppDriver, quote: string) {
  await app.getButton(/^Captures/).click();
  await app.getText(quote).click();
}

/** Starts in the Browser. */
export async function openSavedCopy(app: AppDriver, quote: string) {
  await openCapture(app, quote);
  await app.getButton(SAVED_COPY_LABEL).click();
  await app.page.getByRole('heading', { name: SAVED_COPY_LABEL }).waitFor();
  await app.view.waitForText(quote);
}
