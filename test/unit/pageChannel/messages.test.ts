import { createTestChannel, PAGE_URL } from './support';

const SELECTION = { kind: 'selection', text: 'A quote', title: 'Levy', url: PAGE_URL };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([PAGE_URL, 'https://example.org'])('accepts a message from %s', (senderUrl) => {
  const { postMessage, notifications } = createTestChannel();

  postMessage(SELECTION, senderUrl);

  expect(notifications).toEqual([SELECTION]);
});

test.each([
  'https://other.example/',
  'http://example.org/',
  'https://example.org:8443/',
  'https://example.org@other.example/',
  'about:srcdoc',
  'null',
])('drops a message from %s', (senderUrl) => {
  const { postMessage, notifications } = createTestChannel();

  postMessage(SELECTION, senderUrl);

  expect(notifications).toEqual([]);
});

test.each(['', '{', 'null', '[]', '{"kind":"save"}', '{"kind":"selection","text":7}'])(
  'drops the malformed message %j',
  (data) => {
    const { channel, notifications } = createTestChannel();

    channel.receiveMessage(data, PAGE_URL);

    expect(notifications).toEqual([]);
  },
);

test('does not parse a 10 MB message', () => {
  const { postMessage } = createTestChannel();
  const parseSpy = jest.spyOn(JSON, 'parse');

  postMessage({ ...SELECTION, text: 'a'.repeat(10_000_000) });

  expect(parseSpy).not.toHaveBeenCalled();
});

test('parses only one unrequested large message while a copy is pending', () => {
  const { connection, postMessage } = createTestChannel();
  void connection.sendRequest('extractCopy', { passages: [] });
  const parseSpy = jest.spyOn(JSON, 'parse');

  for (let index = 0; index < 5; index++)
    postMessage({ ...SELECTION, text: 'a'.repeat(1_000_000) });

  expect(parseSpy).toHaveBeenCalledTimes(1);
});

test('limits a flood to 50 messages', () => {
  const { postMessage, notifications } = createTestChannel();

  for (let index = 0; index < 10_000; index++) postMessage(SELECTION);

  expect(notifications).toHaveLength(50);
});

test('accepts messages again after a flood', () => {
  const { postMessage, notifications } = createTestChannel();
  for (let index = 0; index < 100; index++) postMessage(SELECTION);

  jest.advanceTimersByTime(250);
  postMessage({ ...SELECTION, text: 'Latest' });

  expect(notifications.at(-1).text).toBe('Latest');
});

test("a third-party frame's flood does not silence the page", () => {
  const { postMessage, notifications } = createTestChannel();
  for (let index = 0; index < 100; index++) postMessage(SELECTION, 'https://ads.example/');

  postMessage(SELECTION);

  expect(notifications).toEqual([SELECTION]);
});
