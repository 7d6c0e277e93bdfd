import { useEffect, useState } from 'react';

import type { PageConnection } from '../../lib/pageChannel/connection';
import type { FindResult, PageRequestParams } from '../../protocol/requests';

/** Covers extracting the text of a long PDF. */
const FIND_TIMEOUT_MS = 120_000;

export interface FindInPage {
  /** Null until the document has answered. */
  result: FindResult | null;
  moveToMatch(params: PageRequestParams['moveToMatch']): void;
}

/** Marks the matches of `query` in the connected document, and clears them on unmount. */
export function useFindInPage(connection: PageConnection, query: string): FindInPage {
  const [result, setResult] = useState<FindResult | null>(null);

  useEffect(() => {
    let isCurrentQuery = true;
    void connection
      .sendRequest('findText', { query }, FIND_TIMEOUT_MS)
      .catch(() => null)
      .then((nextResult) => isCurrentQuery && setResult(query.trim() ? nextResult : null));
    return () => {
      isCurrentQuery = false;
    };
  }, [connection, query]);

  useEffect(
    () => () => void connection.sendRequest('findText', { query: '' }).catch(() => null),
    [connection],
  );

  return {
    result,
    moveToMatch: (params) =>
      void connection.sendRequest('moveToMatch', params).then(setResult, () => setResult(null)),
  };
}
