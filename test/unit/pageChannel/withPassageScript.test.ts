import { withPassageScript } from '../../../src/lib/pageChannel/withPassageScript';

const HIGHLIGHT = {
  key: 0,
  type: 'insight',
  pageNumber: null,
  anchor: { exact: 'levy', prefix: '', suffix: '' },
};

function createRecordingConnection() {
  const calls = [];
  const connection = withPassageScript(
    {
      evaluateScript: (script) => calls.push(script),
      sendRequest: async (method) => calls.push(method),
    },
    'script',
  );
  return { connection, calls };
}

test.each([
  ['getSelection', null],
  ['setHighlights', { highlights: [HIGHLIGHT] }],
  ['revealPassage', HIGHLIGHT],
  ['findText', { query: 'levy' }],
])('injects the script once, before the first %s', async (method, params) => {
  const { connection, calls } = createRecordingConnection();

  await connection.sendRequest(method, params);
  await connection.sendRequest(method, params);

  expect(calls).toEqual(['script', method, method]);
});

test.each([
  ['setHighlights', { highlights: [] }],
  ['clearSelection', null],
])('injects nothing for %s with %j', async (method, params) => {
  const { connection, calls } = createRecordingConnection();

  await connection.sendRequest(method, params);

  expect(calls).toEqual([method]);
});
