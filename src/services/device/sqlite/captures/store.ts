import type { Capture } from '../../../../lib/models/capture';
import type { Source } from '../../../../lib/models/source';
import { getPageKey, normalizeUrl, removeFragment } from '../../../../lib/urls';
import type { Transaction } from '../database';
import { resolveSavedCopies } from '../savedCopies/resolve';
import { storeSources, type KeyedSource } from '../sources/rows';
import { BOUND_SCOPED_KEYS, createScopedKey, upsertRows } from '../statements';
import { compactAnchor, STORED_CAPTURE_COLUMNS } from './rows';

interface PageKeys {
  pageKey: string;
  /**
   * Separates the digest groups of one source: the normalized URL when it has tracking parameters,
   * and otherwise empty.
   */
  urlVariant: string;
}

function parsePageKeys(url: string): PageKeys {
  const pageKey = getPageKey(url);
  // The two differ only in the query, so most URLs need no second parse.
  const normalizedUrl = url.includes('?') ? normalizeUrl(url) : pageKey;
  return { pageKey, urlVariant: normalizedUrl === pageKey ? '' : normalizedUrl };
}

function createSource(id: string, capture: Capture): Source {
  return {
    id,
    workspaceId: capture.workspaceId,
    url: removeFragment(capture.pageUrl),
    metadata: {
      title: capture.pageTitle,
      authors: [],
      date: '',
      journal: '',
      publisher: '',
      volume: '',
      issue: '',
      pages: '',
      doi: '',
    },
    hasPageMetadata: false,
    editedFields: [],
    citationKey: null,
    createdAt: capture.capturedAt,
    updatedAt: capture.capturedAt,
  };
}

/** Adds the source columns to `captures`, and creates each source that does not exist. */
async function resolveSources(
  transaction: Transaction,
  captures: Capture[],
): Promise<(Capture & { sourceId: string; urlVariant: string })[]> {
  const keysByUrl = new Map<string, PageKeys>();
  const keyedCaptures = captures.map((capture) => {
    const keys = keysByUrl.get(capture.pageUrl) ?? parsePageKeys(capture.pageUrl);
    keysByUrl.set(capture.pageUrl, keys);
    const sourceKey = createScopedKey(capture.workspaceId, keys.pageKey);
    return { capture, sourceKey, ...keys };
  });

  const rows = await transaction.selectRows<Record<'id' | 'workspaceId' | 'pageKey', string>>(
    `SELECT id, workspaceId, pageKey FROM sources
     WHERE (workspaceId, pageKey) IN ${BOUND_SCOPED_KEYS}`,
    { keys: [...new Set(keyedCaptures.map(({ sourceKey }) => sourceKey))] },
  );
  const sourceIds = new Map(
    rows.map((row) => [createScopedKey(row.workspaceId, row.pageKey), row.id]),
  );

  const newSources: KeyedSource[] = [];
  const resolvedCaptures = keyedCaptures.map(({ capture, sourceKey, pageKey, urlVariant }) => {
    let sourceId = sourceIds.get(sourceKey);
    if (sourceId === undefined) {
      sourceId = transaction.createId();
      sourceIds.set(sourceKey, sourceId);
      newSources.push({ ...createSource(sourceId, capture), pageKey });
    }
    return { ...capture, sourceId, urlVariant };
  });
  await storeSources(transaction, newSources);
  return resolvedCaptures;
}

/**
 * Inserts or updates `captures`, each with a source and a saved copy in its own workspace. The
 * caller must pass those with new text to `indexCaptures`.
 */
export async function storeCaptures(transaction: Transaction, captures: Capture[]): Promise<void> {
  if (captures.length === 0) return;
  const withSavedCopies = await resolveSavedCopies(transaction, captures);
  const withSources = await resolveSources(transaction, withSavedCopies);
  const rows = withSources.map((capture) => ({ ...capture, anchor: compactAnchor(capture) }));
  await upsertRows(transaction, 'captures', STORED_CAPTURE_COLUMNS, rows);
  transaction.markChanged('captures', 'workspaces', 'sources');
}
