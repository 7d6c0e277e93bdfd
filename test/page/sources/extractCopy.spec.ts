import { expect, test } from '../support';
import { createArticlePage, extractCopy, openCopy, selectElement, STRICT_HEADERS } from './copies';

test('keeps the article and omits the rest, under Trusted Types', async ({ webView }) => {
  await webView.openHtml(createArticlePage(), { headers: STRICT_HEADERS });
  const html = await extractCopy(webView);
  expect(html).toMatch(/<h1>The levy<\/h1>.*In year 7/s);
  expect(html).not.toMatch(/Site menu|Subscribe/);
});

test('finds an article that has no article element, under Trusted Types', async ({ webView }) => {
  const pageHtml = createArticlePage().replaceAll('article>', 'div>');
  await webView.openHtml(pageHtml, { headers: STRICT_HEADERS });
  const html = await extractCopy(webView);
  expect(html).toMatch(/In year 0.*In year 7/s);
  expect(html).not.toMatch(/Site menu|Subscribe/);
});

test('omits a menu inside the article', async ({ webView }) => {
  await webView.openHtml(createArticlePage('<ul><li><a href="/share">Share</a></li></ul>'));
  expect(await extractCopy(webView)).not.toContain('Share');
});

test('keeps a list of prose with links inside the article', async ({ webView }) => {
  await webView.openHtml(
    createArticlePage('<ul><li>Rates fell in <a href="/1953">1953</a>.</li></ul>'),
  );
  expect(await extractCopy(webView)).toContain('<li>Rates fell in');
});

test('keeps all of a page that has no article, under Trusted Types', async ({ webView }) => {
  await webView.openHtml('<div class="sidebar">Opening hours</div>', { headers: STRICT_HEADERS });
  expect(await extractCopy(webView)).toContain('Opening hours');
});

test('neither changes the page nor constructs its custom elements', async ({ webView }) => {
  await webView.openHtml(createArticlePage('<levy-chart>Chart</levy-chart>'));
  await webView.injectScript(`
    customElements.define('levy-chart', class extends HTMLElement { count = window.effectCount++; });
    new MutationObserver(() => window.effectCount++).observe(document, {
      subtree: true, childList: true, attributes: true, characterData: true,
    });
    window.effectCount = 0;`);
  await extractCopy(webView);
  expect(await webView.evaluate(() => window.effectCount)).toBe(0);
});

test('omits form values and hidden text', async ({ webView }) => {
  await webView.openHtml(`<p>Visible <input value="secret"><textarea>secret</textarea>
    <select><option>secret</select><span contenteditable>secret</span><span hidden>secret</span>
    <span style="visibility:hidden">secret<img alt="secret"><math><mi>secret</mi></math></span>
    <span style="position:absolute;left:-9999px">secret</span>
    <!-- secret --><b title="secret" data-token="secret">text</b></p>
    <details><summary>More</summary>secret</details>`);
  const html = await extractCopy(webView);
  expect(html).toContain('Visible');
  expect(html).not.toContain('secret');
});

test('keeps a paragraph that is transparent until it is scrolled into view', async ({
  webView,
}) => {
  await webView.openHtml(createArticlePage('<p style="opacity:0">The levy ended in 1953.</p>'));
  expect(await extractCopy(webView)).toContain('<p>The levy ended in 1953.</p>');
});

test('omits transparent tooltips and hover controls', async ({ webView }) => {
  await webView.openHtml(`<h2>Rates<a style="opacity:0">Permalink</a></h2>
    <div style="opacity:0;position:absolute">Tooltip</div>`);
  const html = await extractCopy(webView);
  expect(html).toContain('Rates');
  expect(html).not.toMatch(/Permalink|Tooltip/);
});

test('refuses a page above the element limit', async ({ webView }) => {
  await webView.openHtml(`<div hidden>${'<i></i>'.repeat(250_000)}</div>`);
  await expect(extractCopy(webView)).rejects.toThrow('the limit is 250000');
});

const INNER_TREES = [
  { name: 'frames', hostHtml: '<iframe></iframe>', expression: 'host.contentDocument.body' },
  {
    name: 'shadow roots',
    hostHtml: '<div></div>',
    expression: 'host.attachShadow({ mode: "open" })',
  },
];

for (const { name, hostHtml, expression } of INNER_TREES) {
  test(`counts the elements of all ${name} towards the limit`, async ({ webView }) => {
    await webView.openHtml(`<main>${hostHtml.repeat(2)}</main>`);
    await webView.injectScript(`for (const host of document.querySelector('main').children) {
      ${expression}.innerHTML = '<div hidden>' + '<i></i>'.repeat(125000) + '</div>';
    }`);
    await expect(extractCopy(webView)).rejects.toThrow('the limit is 250000');
  });
}

const QUOTE_EXPRESSION = 'document.querySelector("#quote")';

const LOCATIONS = [
  { name: 'a sidebar', sidebar: '<p id="quote">Rates fell.</p>' },
  {
    name: 'a sidebar that repeats words of the article',
    sidebar: '<p>No <b id="quote">dikes</b> here</p>',
  },
  {
    name: 'a passage with hidden text',
    sidebar: '<p id="quote">Rates <i hidden>a long tooltip</i>fell.</p>',
  },
  {
    name: 'a label between hidden menus',
    sidebar: `<p hidden>${'Menu item. '.repeat(20)}</p><b id="quote">Tariffs</b><p hidden>${'Other entry. '.repeat(20)}</p>`,
  },
  {
    name: 'a shadow root',
    sidebar: '<div id="quote"><template shadowrootmode="open"><p>Rates fell.</p></template></div>',
    expression: `${QUOTE_EXPRESSION}.shadowRoot.firstChild`,
  },
  {
    name: 'a frame',
    sidebar: '<iframe id="quote" srcdoc="<p>Rates fell.</p>"></iframe>',
    expression: `${QUOTE_EXPRESSION}.contentDocument.body.firstChild`,
  },
];

for (const { name, sidebar, expression = QUOTE_EXPRESSION } of LOCATIONS) {
  test(`a quote from ${name} is found in the copy`, async ({ webView, site }) => {
    await webView.openHtml(createArticlePage('', sidebar));
    const anchor = (await selectElement(webView, expression)).anchor!;
    const html = await extractCopy(webView, anchor);
    expect(html).toContain('<aside>');
    await openCopy(webView, site, html);
    expect(await webView.sendRequest('revealPassage', { anchor, pageNumber: null })).toEqual({
      status: 'unchanged',
    });
  });
}

for (const [change, text] of [
  ['removed', ''],
  ['reworded', 'Rates fell by 7% in the first year.'],
]) {
  test(`a quote that the page ${change} before Save is found in the copy`, async ({
    webView,
    site,
  }) => {
    await webView.openHtml(
      createArticlePage('<p id="quote">Rates fell by 5% in the first year.</p>'),
    );
    const anchor = (await selectElement(webView, QUOTE_EXPRESSION)).anchor!;
    await webView.injectScript(`${QUOTE_EXPRESSION}.textContent = ${JSON.stringify(text)};`);
    await openCopy(webView, site, await extractCopy(webView, anchor));
    expect(await webView.sendRequest('revealPassage', { anchor, pageNumber: null })).toEqual({
      status: 'unchanged',
    });
  });
}

const MARKUP = {
  superscripts: '10<sup>6</sup> t of CO<span style="vertical-align:sub">2</span>',
  'a raised span': '10<span style="position:relative;top:-0.5em;font-size:70%">6</span> t',
  'a table': '<table><tr><th>Year<th>Rate<tr><td><td>5%</table>',
  'a formula with MathML and a drawing': `<span class="katex"><span style="position:absolute;clip:rect(1px,1px,1px,1px)">
    <math><semantics><msup><mi>x</mi><mn>2</mn></msup><annotation>x^2</annotation></semantics></math>
    </span><span aria-hidden="true">x2</span></span> grows`,
  'a lettered list': '<ol start="3" style="list-style:lower-alpha"><li>Pay<li>Leave</ol>',
  'struck-out text': 'at <span style="text-decoration:line-through">five</span> six',
  'a struck-out paragraph': '<p style="text-decoration:line-through">Repealed</p><p>In force</p>',
  'preserved line breaks':
    '<div style="white-space:pre-wrap">north\n  south</div><pre>\n\na\n b</pre>',
  'labels set apart by margins': '<span style="margin-right:8px">12</span><span>34</span>',
};

for (const [name, markup] of Object.entries(MARKUP)) {
  test(`${name} gives the same quote in the copy as on the page`, async ({ webView, site }) => {
    const expression = 'document.querySelector("blockquote")';
    await webView.openHtml(createArticlePage(`<blockquote>${markup}</blockquote>`));
    const { text } = await selectElement(webView, expression);
    await openCopy(webView, site, await extractCopy(webView));
    expect((await selectElement(webView, expression)).text).toBe(text);
  });
}
