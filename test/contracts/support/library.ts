import { createMemoryRepository } from '../../stand-ins/repository';
import { createDraft, START_TIME, WHOLE_LIST } from './records';

const openRepositories = [];

afterEach(() => Promise.all(openRepositories.splice(0).map((repository) => repository.close())));

/** An in-memory repository with one workspace, and a clock that moves only by `advanceClock`. */
export async function createLibrary() {
  let time = Date.parse(START_TIME);
  const repository = await createMemoryRepository({ getCurrentTime: () => new Date(time) });
  openRepositories.push(repository);
  const { id: workspaceId } = await repository.createWorkspace('Climate policy');

  return {
    repository,
    workspaceId,
    /** Returns the new time. */
    advanceClock(milliseconds = 60_000) {
      time += milliseconds;
      return new Date(time).toISOString();
    },
    addCapture: (fields = {}) => repository.addCapture(createDraft(workspaceId, fields)),
    async listCaptures(filter = {}) {
      const fullFilter = { workspaceId, type: null, searchText: '', ...filter };
      return (await repository.listCaptures(fullFilter, WHOLE_LIST)).items;
    },
  };
}

export async function readAllPages(loadPage, limit) {
  const items = [];
  let cursor = null;
  do {
    const page = await loadPage({ cursor, limit });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
