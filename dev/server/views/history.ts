import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession } from 'playwright-core';

const RETRY_DELAY_MS = 10;
const MAX_ATTEMPT_COUNT = 200;

export interface HistoryEntry {
  id: number;
  url: string;
  title: string;
}

export interface AdjacentEntries {
  previous?: HistoryEntry;
  current?: HistoryEntry;
  next?: HistoryEntry;
}

/** Retries while a navigation is committing, because Chromium rejects the command then. */
export async function readHistory(session: CDPSession, attempt = 1): Promise<AdjacentEntries> {
  try {
    const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
    const previous = entries[currentIndex - 1];
    // A Chromium tab starts with a blank entry that a web view does not have.
    const isFirstPage = currentIndex === 1 && previous?.url === 'about:blank';
    return {
      previous: isFirstPage ? undefined : previous,
      current: entries[currentIndex],
      next: entries[currentIndex + 1],
    };
  } catch (error) {
    const isCommitting = String(error).includes('Not attached to an active page');
    if (!isCommitting || attempt === MAX_ATTEMPT_COUNT) throw error;
    await sleep(RETRY_DELAY_MS);
    return readHistory(session, attempt + 1);
  }
}
