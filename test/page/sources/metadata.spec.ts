import {
  ARTICLE_METADATA,
  createLiteral,
  createPerson,
  EMPTY_METADATA,
} from '../../fixtures/sources';
import { expect, test, type TestWebView } from '../support';
import { STRICT_HEADERS } from './copies';

function createTags(...tags: [name: string, content: string][]) {
  return tags.map(([name, content]) => `<meta name="${name}" content="${content}">`).join('');
}

function createJsonLd(value: unknown) {
  return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

const HIGHWIRE_TAGS = createTags(
  ['citation_title', 'The levy and the river'],
  ['citation_author', 'Larivière, Anne'],
  ['citation_author', 'Chidi J Okafor'],
  ['citation_publication_date', '2019/04/22'],
  ['citation_journal_title', 'Water Policy Letters'],
  ['citation_publisher', 'Estuary Press'],
  ['citation_volume', '14'],
  ['citation_issue', '4'],
  ['citation_firstpage', '101'],
  ['citation_lastpage', '118'],
  ['citation_doi', 'doi:10.5555/wpl.2019.14'],
);
const ARTICLE_PAGE = `<title>The levy and the river</title>${HIGHWIRE_TAGS}<h1>The levy and the river</h1>`;

async function extractMetadata(webView: TestWebView) {
  await webView.injectBundle('src/page/metadata/main.ts');
  return webView.sendRequest('extractMetadata', null);
}

test('reads citation tags under a strict Content Security Policy', async ({ webView }) => {
  await webView.openHtml(HIGHWIRE_TAGS, { headers: STRICT_HEADERS });
  expect(await extractMetadata(webView)).toEqual(ARTICLE_METADATA);
});

const CASES = [
  {
    name: 'reads Dublin Core, where an organisation is not a person',
    html: createTags(
      ['DC.Title', 'Levy'],
      ['DC.Creator', 'Water Board'],
      ['DCTERMS.issued', '2020-05'],
    ),
    expected: { title: 'Levy', authors: [createLiteral('Water Board')], date: '2020-05' },
  },
  {
    name: 'reads Open Graph, where a profile address is not an author',
    html: `<meta property="og:title" content="Levy"><meta property="og:site_name" content="Gazette">
      <meta property="article:author" content="https://example.org/jane">`,
    expected: { title: 'Levy', publisher: 'Gazette' },
  },
  {
    name: 'follows references in a JSON-LD graph',
    html: createJsonLd({
      '@graph': [
        { '@type': 'Person', '@id': '#jane', name: 'Jane Smith' },
        {
          '@type': ['ScholarlyArticle'],
          headline: 'CO<sub>2</sub> &amp; the river&#8217;s levy',
          author: [{ '@id': '#jane' }, { '@type': 'Organization', name: 'Carbon Brief' }],
          sameAs: 'https://doi.org/10.5555/x1',
          isPartOf: { issueNumber: 4, isPartOf: { '@type': 'Periodical', name: 'Letters' } },
        },
      ],
    }),
    expected: {
      title: 'CO₂ & the river’s levy',
      authors: [createPerson('Smith', 'Jane'), createLiteral('Carbon Brief')],
      doi: '10.5555/x1',
      issue: '4',
      journal: 'Letters',
    },
  },
  {
    name: 'an empty or malformed tag does not hide a good one',
    html:
      '<script type="application/ld+json">{broken</script>' +
      createTags(
        ['citation_title', ' '],
        ['citation_date', 'n/a'],
        ['dc.date', '2020'],
        ['og:title', 'Levy'],
      ),
    expected: { title: 'Levy', date: '2020' },
  },
  {
    name: 'a DOI in the reference list is not the page’s',
    html:
      createTags(['citation_reference', 'citation_doi=10.5555/a'], ['dc.relation', '10.5555/b']) +
      createJsonLd({
        '@type': 'Article',
        citation: { '@type': 'Article', identifier: '10.5555/c' },
      }) +
      '<a href="https://doi.org/10.5555/d">10.5555/d</a>',
    expected: {},
  },
  {
    name: 'an element named "title" does not hide the title that tells a name from a headline',
    html:
      createJsonLd({ '@type': 'Article', headline: 'A tax on ships', name: 'Levy' }) +
      '<title>Levy</title><img name="title">',
    expected: { title: 'Levy' },
  },
  {
    name: 'a list of teasers gives no author',
    html:
      createJsonLd(
        ['One', 'Two'].map((headline) => ({
          '@type': 'NewsArticle',
          headline,
          author: 'Jane Smith',
        })),
      ) + '<title>News</title><h1>News</h1><h2>One</h2><h2>Two</h2>',
    expected: {},
  },
];

for (const { name, html, expected } of CASES) {
  test(name, async ({ webView }) => {
    await webView.openHtml(html);
    expect(await extractMetadata(webView)).toEqual({ ...EMPTY_METADATA, ...expected });
  });
}

test('measures each heading once, however many works a page lists', async ({ webView }) => {
  const teaser = `${createJsonLd({ '@type': 'NewsArticle', headline: 'Levy' })}<h2>Levy</h2>`;
  await webView.openHtml(teaser.repeat(200));
  await webView.injectScript(`window.measurementCount = 0;
    HTMLHeadingElement.prototype.getClientRects = () => [window.measurementCount++];`);
  await extractMetadata(webView);
  expect(await webView.evaluate(() => window.measurementCount)).toBe(200);
});

test.describe('after an in-page route change', () => {
  function changeRoute(
    webView: TestWebView,
    route: { url: string; heading: string; tags?: string },
  ) {
    return webView.evaluate(({ url, heading, tags = '' }) => {
      history.pushState(null, '', url);
      document.querySelector('h1')!.textContent = heading;
      document.head.insertAdjacentHTML('beforeend', tags);
    }, route);
  }

  test('only the tags of the new route count', async ({ webView }) => {
    await webView.openHtml(ARTICLE_PAGE);
    await changeRoute(webView, {
      url: '/tides',
      heading: 'Tides',
      tags: createTags(['og:title', 'Tides']),
    });
    expect(await extractMetadata(webView)).toEqual({ ...EMPTY_METADATA, title: 'Tides' });
  });

  test('old tags are ignored when the page script arrived late', async ({ webView }) => {
    await webView.openHtml(ARTICLE_PAGE, { entryPoint: null });
    await changeRoute(webView, { url: '/tides', heading: 'Tides' });
    await webView.injectBundle();
    expect(await extractMetadata(webView)).toEqual(EMPTY_METADATA);
  });

  test('old tags are ignored after a return to the first route', async ({ webView }) => {
    const url = await webView.openHtml('<h1>Home</h1>');
    await changeRoute(webView, {
      url: '/levy',
      heading: ARTICLE_METADATA.title,
      tags: HIGHWIRE_TAGS,
    });
    await changeRoute(webView, { url, heading: 'Home' });
    expect(await extractMetadata(webView)).toEqual(EMPTY_METADATA);
  });

  test('tags still count while the page shows the same work', async ({ webView }) => {
    await webView.openHtml(ARTICLE_PAGE);
    await changeRoute(webView, { url: '?tab=figures', heading: ARTICLE_METADATA.title });
    expect(await extractMetadata(webView)).toEqual(ARTICLE_METADATA);
  });
});
