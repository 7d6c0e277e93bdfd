import type { RecordBatch, WorkspaceRecord } from '../../src/lib/models/recordBatch';
import { MAX_TRAIL_ENTRY_COUNT } from '../../src/lib/models/trailEntry';
import type { MergeSummary, TransferRepository } from '../../src/services/repository/transfer';
import { createRandom, type Random } from './random';
import { createCapture, createPage, createSource, createTrailEntry, type Page } from './records';
import { createLanguages, type Language } from './text';

/** The most recently updated workspace. It has half of the captures and a full trail. */
export const LARGE_WORKSPACE = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Climate policy',
};

const TOPICS = ['Water rights', 'Économie verte', 'Battery patents', '能源政策', 'Rail filings'];
const MAX_WORKSPACE_COUNT = 200;
const CAPTURES_PER_WORKSPACE = 250;
const TRAIL_ENTRIES_PER_CAPTURE = 4;
const BATCH_SIZE = 500;
const START_TIME = Date.UTC(2024, 0, 1);
const END_TIME = Date.UTC(2025, 0, 1);

export interface LibraryOptions {
  captureCount: number;
  /** The same seed gives the same records. */
  seed?: number;
}

interface WorkspacePlan {
  workspace: WorkspaceRecord;
  citedPages: (Page & { captureCount: number })[];
  trailPages: Page[];
}

/** Gives the first workspace half of the captures, and spreads the rest evenly. */
function distributeCaptures(captureCount: number): number[] {
  const workspaceCount = Math.ceil(captureCount / CAPTURES_PER_WORKSPACE);
  const smallCount = Math.max(1, Math.min(workspaceCount, MAX_WORKSPACE_COUNT) - 1);
  const remainingCount = Math.floor(captureCount / 2);
  const smallSizes = Array.from({ length: smallCount }, (_item, index) =>
    Math.floor((remainingCount + index) / smallCount),
  );
  return [captureCount - remainingCount, ...smallSizes];
}

function planWorkspace(
  random: Random,
  languages: Language[],
  captureCount: number,
  index: number,
): WorkspacePlan {
  const isLarge = index === 0;
  const { id, name } = isLarge
    ? LARGE_WORKSPACE
    : { id: random.nextUuid(), name: `${random.pickUniform(TOPICS)} ${index}` };

  function createRandomPage(): Page {
    const language = random.pickUniform(languages);
    const visitTime = random.nextInteger(START_TIME, END_TIME);
    return createPage(random, { workspaceId: id, language, visitTime });
  }

  const citedPages: WorkspacePlan['citedPages'] = [];
  for (let remainingCount = captureCount; remainingCount > 0;) {
    const pageCaptureCount = Math.min(remainingCount, random.pickByRank([1, 2, 3, 5, 8, 13, 30]));
    citedPages.push({ ...createRandomPage(), captureCount: pageCaptureCount });
    remainingCount -= pageCaptureCount;
  }

  const trailCount = isLarge
    ? MAX_TRAIL_ENTRY_COUNT
    : Math.min(MAX_TRAIL_ENTRY_COUNT, captureCount * TRAIL_ENTRIES_PER_CAPTURE);
  const trailPages: Page[] = citedPages.slice(0, trailCount);
  while (trailPages.length < trailCount) trailPages.push(createRandomPage());

  const createdAt = new Date(START_TIME).toISOString();
  const updatedAt = new Date(END_TIME + (MAX_WORKSPACE_COUNT - index) * 60_000).toISOString();
  const workspace = { id, name, createdAt, updatedAt, lastUrl: null, renamedAt: null };
  return { workspace, citedPages, trailPages };
}

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** Generates a year of invented research, one batch at a time. It includes no saved copies. */
export function* generateLibrary({
  captureCount,
  seed = 1,
}: LibraryOptions): Generator<RecordBatch> {
  const random = createRandom(seed);
  const languages = createLanguages(random);
  const plans = distributeCaptures(captureCount).map((count, index) =>
    planWorkspace(random, languages, count, index),
  );
  const citedPages = plans
    .flatMap((plan) => plan.citedPages)
    .sort((first, second) => first.visitTime - second.visitTime);
  const captureSlots = citedPages.flatMap((page) =>
    Array.from({ length: page.captureCount }, (_item, index) => ({ page, index })),
  );

  yield { kind: 'workspaces', records: plans.map((plan) => plan.workspace) };
  for (const pages of splitIntoBatches(citedPages)) {
    yield { kind: 'sources', records: pages.map((page) => createSource(random, page)) };
  }
  for (const slots of splitIntoBatches(captureSlots)) {
    const records = slots.map(({ page, index }) => createCapture(random, page, index));
    yield { kind: 'captures', records };
  }
  for (const pages of splitIntoBatches(plans.flatMap((plan) => plan.trailPages))) {
    yield { kind: 'trail', records: pages.map((page) => createTrailEntry(random, page)) };
  }
}

export function seedLibrary(
  repository: TransferRepository,
  options: LibraryOptions,
): Promise<MergeSummary> {
  return repository.importRecords(async (mergeBatch) => {
    for (const batch of generateLibrary(options)) await mergeBatch(batch);
  });
}
