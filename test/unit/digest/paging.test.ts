import { LARGE_WORKSPACE, seedLibrary } from '../../../dev/seed/library';
import { formatDigest } from '../../../src/lib/digest/formatDigest';
import { buildDigest, createDigestRequest, loadDigestPage } from '../../../src/workflows/digest';
import { createMemoryRepository } from '../../stand-ins/repository';
import { GENERATED_AT } from './support';

test.each(['type', 'source'])(
  "the preview's pages join into the digest by %s",
  async (digestGroupBy) => {
    const repository = await createMemoryRepository();
    await seedLibrary(repository, { captureCount: 200 });
    await repository.setSettings({ digestGroupBy, digestIncludeReferences: true });
    const request = await createDigestRequest(repository, LARGE_WORKSPACE.id, GENERATED_AT);

    const entries = [];
    let cursor = null;
    do {
      const page = await loadDigestPage(repository, request, { cursor, limit: 7 });
      entries.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);

    expect(entries.filter(({ kind }) => kind === 'capture')).toHaveLength(100);
    expect(formatDigest(entries, request.options)).toBe(await buildDigest(repository, request));
  },
);
