import { CAPTURE_TYPES, type Capture } from '../../src/lib/models/capture';
import type { Source } from '../../src/lib/models/source';
import type { TrailEntry } from '../../src/lib/models/trailEntry';
import { MAX_QUOTE_LENGTH } from '../../src/protocol/constants';
import type { Random } from './random';
import { createPhrase, createProse, type Language } from './text';

const HOSTS = ['journal', 'gazette', 'patents', 'filings', 'statistics', 'encyclopedia', 'news'];
const FAMILY_NAMES = ['Okafor', 'Lindqvist', 'Müller', 'Tanaka', 'Haddad', 'Nowak', 'García', '王'];
const GIVEN_NAMES = ['Ada', 'Jonas', 'Léa', 'Mei', 'Omar', 'Priya', 'Søren', 'Tomás'];
const ANCHOR_CONTEXT_LENGTH = 32;

export interface Page {
  workspaceId: string;
  url: string;
  title: string;
  language: Language;
  /** Milliseconds since the epoch. */
  visitTime: number;
}

export function createPage(
  random: Random,
  fields: Pick<Page, 'workspaceId' | 'language' | 'visitTime'>,
): Page {
  const extension = random.nextBoolean(0.1) ? '.pdf' : '';
  const path = `articles/${random.nextUuid()}${extension}`;
  return {
    ...fields,
    url: `https://${random.pickByRank(HOSTS)}.library.test/${path}`,
    title: createPhrase(random, fields.language, random.nextInteger(4, 12)),
  };
}

export function createSource(random: Random, page: Page): Source {
  const createdAt = new Date(page.visitTime).toISOString();
  const firstPageNumber = random.nextInteger(1, 900);
  return {
    id: random.nextUuid(),
    workspaceId: page.workspaceId,
    url: page.url,
    metadata: {
      title: page.title,
      authors: Array.from({ length: random.nextInteger(0, 5) }, () => ({
        kind: 'person',
        family: random.pickUniform(FAMILY_NAMES),
        given: random.pickUniform(GIVEN_NAMES),
      })),
      date: String(random.nextInteger(1990, 2024)),
      journal: createPhrase(random, page.language, 3),
      publisher: '',
      volume: String(random.nextInteger(1, 80)),
      issue: String(random.nextInteger(1, 12)),
      pages: `${firstPageNumber}-${firstPageNumber + random.nextInteger(1, 40)}`,
      doi: `10.5555/${random.nextInteger(100_000, 999_999)}`,
    },
    hasPageMetadata: true,
    editedFields: [],
    citationKey: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Most quotes are a sentence or two; some are paragraphs, and a few approach the limit. */
function pickQuoteLength(random: Random): number {
  const percentile = random.nextFloat();
  if (percentile < 0.75) return random.nextInteger(40, 400);
  if (percentile < 0.97) return random.nextInteger(400, 1500);
  return random.nextInteger(1500, MAX_QUOTE_LENGTH);
}

/** `index` is the position of the capture among those of `page`, which are a second apart. */
export function createCapture(random: Random, page: Page, index: number): Capture {
  const { language } = page;
  const quote = createProse(random, language, pickQuoteLength(random));
  const annotationLength = random.nextBoolean(0.6) ? random.nextInteger(15, 240) : 0;
  const type = random.pickByRank(CAPTURE_TYPES);
  const isPdf = page.url.endsWith('.pdf');
  const capturedAt = new Date(page.visitTime + index * 1000).toISOString();
  return {
    id: random.nextUuid(),
    workspaceId: page.workspaceId,
    quote,
    annotation: createProse(random, language, annotationLength),
    type,
    pageTitle: page.title,
    pageUrl: page.url,
    anchor: {
      exact: quote,
      prefix: createPhrase(random, language, 8).slice(-ANCHOR_CONTEXT_LENGTH),
      suffix: createPhrase(random, language, 8).slice(0, ANCHOR_CONTEXT_LENGTH),
    },
    textFragment: isPdf ? null : encodeURIComponent(quote.slice(0, 40)).replaceAll('-', '%2D'),
    pdfPage: isPdf ? { number: index + 1, label: String(index + 1) } : null,
    isTyped: false,
    savedCopyId: null,
    isDone: type === 'action' && random.nextBoolean(0.4),
    capturedAt,
    updatedAt: capturedAt,
  };
}

export function createTrailEntry(random: Random, page: Page): TrailEntry {
  const visitCount = random.pickByRank([1, 2, 3, 4, 5, 6]);
  return {
    id: random.nextUuid(),
    workspaceId: page.workspaceId,
    url: page.url,
    visitedUrl: page.url,
    title: page.title,
    firstVisitedAt: new Date(page.visitTime - (visitCount - 1) * 3_600_000).toISOString(),
    lastVisitedAt: new Date(page.visitTime).toISOString(),
    visitCount,
  };
}
