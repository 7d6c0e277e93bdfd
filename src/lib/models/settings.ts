export const SEARCH_ENGINES = ['duckduckgo', 'google', 'bing'] as const;
export type SearchEngine = (typeof SEARCH_ENGINES)[number];

export const DIGEST_GROUPINGS = ['type', 'source'] as const;
export type DigestGrouping = (typeof DIGEST_GROUPINGS)[number];

export interface Settings {
  searchEngine: SearchEngine;
  digestGroupBy: DigestGrouping;
  digestIncludeAnnotations: boolean;
  digestLinkToPassages: boolean;
  digestIncludeReferences: boolean;
  /** Font size of saved copies, in points. */
  readerFontSize: number;
  lastWorkspaceId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  searchEngine: 'duckduckgo',
  digestGroupBy: 'type',
  digestIncludeAnnotations: true,
  digestLinkToPassages: false,
  digestIncludeReferences: false,
  readerFontSize: 19,
  lastWorkspaceId: null,
};
