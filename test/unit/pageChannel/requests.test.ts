import { createHighlightSync } from '../../../src/lib/pageChannel/highlightSync';
import { revealCapture } from '../../../src/lib/pageChannel/revealCapture';
import { createCapture } from '../digest/support';
import { createTestChannel, PAGE_URL } from './support';

const ANCHOR = { exact: 'A quote', prefix: '', suffix: '' };

beforeEach(() => jest.useFakeTimers());

test('a request resolves to the validated result', async () => {
  const { connection, page, postMessage } = createTestChannel();
  const result = connection.sendRequest('findText', { query: 'levy' });

  postMessage({
    kind: 'response',
    requestId: page.requests[0].requestId,
    result: { matchCount: 2, activeIndex: 0, extra: 1 },
  });

  await expect(result).resolves.toEqual({ matchCount: 2, activeIndex: 0 });
});

test('a request rejects a result of the wrong shape', async () => {
  const { connection, page, postMessage } = createTestChannel();
  const result = connection.sendRequest('findText', { query: 'levy' });

  postMessage({ kind: 'response', requestId: page.requests[0].requestId, result: 'many' });

  await expect(result).rejects.toThrow('Invalid type');
});

test('a request rejects after its timeout', async () => {
  const result = createTestChannel().connection.sendRequest('getSelection', null, 100);

  jest.advanceTimersByTime(100);

  await expect(result).rejects.toThrow('getSelection timed out after 100 ms');
});

test('a request rejects when another document connects', async () => {
  const { channel, connection } = createTestChannel();
  const result = connection.sendRequest('getSelection', null);

  channel.connect(PAGE_URL);

  await expect(result).rejects.toThrow('closed');
});

test('request parameters stay data', () => {
  const { connection, page } = createTestChannel();
  const query = '"});throw 1;//\n\u2028</script>`${x}`\\';

  void connection.sendRequest('findText', { query });

  expect(page.requests[0].params).toEqual({ query });
});

test('a page of another origin that wins a navigation race receives nothing', () => {
  const { connection, page } = createTestChannel();
  page.origin = 'https://other.example';

  createHighlightSync(connection).sendHighlights([createCapture({ anchor: ANCHOR })]);

  expect(page.requests).toEqual([]);
});

test('a highlight carries only its passage, type and key', () => {
  const { connection, page } = createTestChannel();

  createHighlightSync(connection).sendHighlights([
    createCapture({ anchor: ANCHOR, annotation: 'private' }),
  ]);

  expect(page.requests[0].params).toEqual({
    highlights: [{ anchor: ANCHOR, pageNumber: null, key: 0, type: 'insight' }],
  });
});

test('an annotation edit does not send the highlights again', () => {
  const { connection, page } = createTestChannel();
  const { sendHighlights } = createHighlightSync(connection);

  sendHighlights([createCapture({ anchor: ANCHOR })]);
  sendHighlights([createCapture({ anchor: ANCHOR, annotation: 'edited' })]);

  expect(page.requests).toHaveLength(1);
});

test('a change in hidden text alone is not reported as changed wording', async () => {
  const { connection, page, postMessage } = createTestChannel();
  const outcome = revealCapture({ url: PAGE_URL, connection }, createCapture({ anchor: ANCHOR }));

  const result = { status: 'changed', currentText: 'A quote' };
  postMessage({ kind: 'response', requestId: page.requests[0].requestId, result });

  await expect(outcome).resolves.toEqual({ status: 'unchanged' });
});

test('a source that redirected to another origin is not sent the quote', async () => {
  const { connection, page } = createTestChannel();
  const capture = createCapture({ anchor: ANCHOR, pageUrl: 'https://moved.example/levy' });

  expect(await revealCapture({ url: PAGE_URL, connection }, capture)).toEqual({
    status: 'redirected',
  });
  expect(page.requests).toEqual([]);
});
