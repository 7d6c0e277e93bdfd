import { InvalidRecordError, StorageError } from '../../src/services/repository/errors';
import { createLibrary, readAllPages } from './support/library';
import { createDraft, PAGE_URL, START_TIME } from './support/records';

describe('addCapture', () => {
  test.each(['Exact quote', 'Exact\u00adquote'])(
    'keeps every field, anchored at %j',
    async (exact) => {
      const { repository, workspaceId } = await createLibrary();
      const draft = createDraft(workspaceId, {
        quote: 'Exact quote',
        annotation: `'); DROP TABLE captures; --\n"\\u0000" 😀`,
        type: 'question',
        anchor: {
          exact,
          prefix: 'before ',
          suffix: ' after',
          competingScore: 3,
          occurrenceIndex: 1,
        },
        textFragment: 'Exact%20quote',
        pdfPage: { number: 4, label: 'iv' },
        isTyped: true,
      });
      await repository.addCapture(draft);
      expect(await repository.getCapture(draft.id)).toEqual({
        ...draft,
        isDone: false,
        capturedAt: START_TIME,
        updatedAt: START_TIME,
      });
    },
  );

  test.each(['007', '1e3', 'null', '{"a": 1}'])('the quote %j stays text', async (quote) => {
    const { addCapture } = await createLibrary();
    expect((await addCapture({ quote })).quote).toBe(quote);
  });

  test('replaces NUL and lone surrogates, and keeps the text after them', async () => {
    const { addCapture } = await createLibrary();
    const { quote } = await addCapture({ quote: 'a\0b\ud83dc\ude00d😀' });
    expect(quote).toBe('a\ufffdb\ufffdc\ufffdd😀');
  });

  test('an empty title falls back to the domain', async () => {
    const { addCapture } = await createLibrary();
    expect((await addCapture({ pageTitle: ' ' })).pageTitle).toBe('example.org');
  });

  test('the quote limit does not split an emoji', async () => {
    const { addCapture } = await createLibrary();
    const letters = 'a'.repeat(4999);
    expect((await addCapture({ quote: `${letters}😀` })).quote).toBe(letters);
  });

  test.each([
    ['a blank quote', { quote: ' \n' }],
    ['an annotation above the limit', { annotation: 'a'.repeat(2001) }],
  ])('refuses %s', async (_description, fields) => {
    const { addCapture } = await createLibrary();
    await expect(addCapture(fields)).rejects.toThrow(InvalidRecordError);
  });

  test('rejects when the workspace does not exist', async () => {
    const { addCapture } = await createLibrary();
    await expect(addCapture({ workspaceId: 'missing' })).rejects.toThrow(StorageError);
  });

  test('the same quote from the same URL within 5 seconds returns the first capture', async () => {
    const { addCapture, advanceClock } = await createLibrary();
    const first = await addCapture({ quote: 'Same' });
    advanceClock(5000);
    expect(await addCapture({ quote: 'Same' })).toEqual(first);
  });

  test.each([
    ['after 5 seconds', 5001, PAGE_URL],
    ['from another URL', 0, 'https://example.org/other'],
    ['after the clock went back', -60_000, PAGE_URL],
  ])('the same quote %s is a new capture', async (_description, delayMs, pageUrl) => {
    const { addCapture, advanceClock, listCaptures } = await createLibrary();
    await addCapture({ quote: 'Same' });
    advanceClock(delayMs);
    await addCapture({ quote: 'Same', pageUrl });
    expect(await listCaptures()).toHaveLength(2);
  });

  test('two concurrent saves of one quote store one capture', async () => {
    const { addCapture, listCaptures } = await createLibrary();
    await Promise.all([addCapture({ quote: 'Same' }), addCapture({ quote: 'Same' })]);
    expect(await listCaptures()).toHaveLength(1);
  });
});

describe('queries', () => {
  test('pages list every capture once, newest first, with equal timestamps too', async () => {
    const { repository, workspaceId, addCapture, advanceClock } = await createLibrary();
    const expected = [];
    for (const delayMs of [0, 0, 0, 1, 0, 1, 1]) {
      advanceClock(delayMs);
      expected.unshift(await addCapture());
    }
    const filter = { workspaceId, type: null, searchText: '' };
    const captures = await readAllPages((page) => repository.listCaptures(filter, page), 2);
    expect(captures).toEqual(expected);
  });

  test('a full last page has no cursor', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    await addCapture();
    const filter = { workspaceId, type: null, searchText: '' };
    const page = await repository.listCaptures(filter, { cursor: null, limit: 1 });
    expect(page.nextCursor).toBeNull();
  });

  test('listCaptures filters by type', async () => {
    const { addCapture, listCaptures } = await createLibrary();
    const action = await addCapture({ type: 'action' });
    await addCapture({ type: 'insight' });
    expect(await listCaptures({ type: 'action' })).toEqual([action]);
  });

  test('countsByType includes the types that have no capture', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    for (const type of ['insight', 'insight', 'action']) await addCapture({ type });
    const counts = await repository.countsByType(workspaceId);
    expect(counts).toEqual({ insight: 2, source_fact: 0, question: 0, action: 1 });
  });

  test('listPageCaptures ignores fragments and tracking parameters', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    const first = await addCapture({ pageUrl: `${PAGE_URL}?utm_source=mail` });
    const second = await addCapture({ pageUrl: `${PAGE_URL}/#results` });
    await addCapture({ pageUrl: `${PAGE_URL}?page=2` });
    expect(await repository.listPageCaptures(workspaceId, PAGE_URL)).toEqual([first, second]);
  });
});

describe('edits', () => {
  test('updateCapture changes only the given fields and updatedAt', async () => {
    const { repository, addCapture, advanceClock } = await createLibrary();
    const capture = await addCapture({ type: 'action', annotation: 'Call the agency' });
    const updatedAt = advanceClock();
    await repository.updateCapture(capture.id, { isDone: true });
    expect(await repository.getCapture(capture.id)).toEqual({
      ...capture,
      isDone: true,
      updatedAt,
    });
  });

  test('an edit is newer than the previous version even after the clock went back', async () => {
    const { repository, addCapture, advanceClock } = await createLibrary();
    const { id } = await addCapture();
    advanceClock(-60_000);
    await repository.updateCapture(id, { annotation: 'Edited' });
    expect((await repository.getCapture(id)).updatedAt).toBe('2027-01-07T14:05:00.001Z');
  });

  test('updateCapture rejects when the capture does not exist', async () => {
    const { repository } = await createLibrary();
    const update = repository.updateCapture('missing', { annotation: 'Edited' });
    await expect(update).rejects.toThrow(StorageError);
  });

  test('retypeCaptures changes only the given captures', async () => {
    const { repository, addCapture, listCaptures } = await createLibrary();
    const { id } = await addCapture();
    await addCapture();
    await repository.retypeCaptures([id], 'question');
    expect(await listCaptures()).toMatchObject([{ type: 'insight' }, { type: 'question' }]);
  });

  test('moveCaptures keeps the id and capturedAt', async () => {
    const { repository, addCapture, advanceClock, listCaptures } = await createLibrary();
    const capture = await addCapture();
    const { id: workspaceId } = await repository.createWorkspace('Water');
    const updatedAt = advanceClock();
    await repository.moveCaptures([capture.id], workspaceId);
    expect(await listCaptures({ workspaceId })).toEqual([{ ...capture, workspaceId, updatedAt }]);
  });

  test('deleteCaptures returns what it deleted', async () => {
    const { repository, addCapture, listCaptures } = await createLibrary();
    const capture = await addCapture();
    expect(await repository.deleteCaptures([capture.id, 'missing'])).toEqual([capture]);
    expect(await listCaptures()).toEqual([]);
  });

  test('restoreCaptures undoes a deletion, even after deleteOrphans', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    const capture = await addCapture();
    const deleted = await repository.deleteCaptures([capture.id]);
    await repository.deleteOrphans();
    await repository.restoreCaptures(deleted);
    expect(await repository.listPageCaptures(workspaceId, PAGE_URL)).toEqual([capture]);
  });

  test('restoreCaptures skips a capture whose workspace was deleted', async () => {
    const { repository, workspaceId, addCapture } = await createLibrary();
    const { id } = await addCapture();
    const deleted = await repository.deleteCaptures([id]);
    await repository.deleteWorkspace(workspaceId);
    await repository.restoreCaptures(deleted);
    expect(await repository.getCapture(id)).toBeNull();
  });
});
