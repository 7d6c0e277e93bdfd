import type { SqlClient } from '../sqlClient';

// `sequence` is the insertion order, which breaks ties between equal timestamps. It is the rowid,
// so it is also the implicit last column of every index.
const TABLES = `
CREATE TABLE workspaces (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  renamedAt TEXT,
  insightCount INTEGER NOT NULL DEFAULT 0,
  sourceFactCount INTEGER NOT NULL DEFAULT 0,
  questionCount INTEGER NOT NULL DEFAULT 0,
  actionCount INTEGER NOT NULL DEFAULT 0,
  trailCount INTEGER NOT NULL DEFAULT 0,
  lastUrl TEXT
) STRICT;

CREATE TABLE sources (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  workspaceId TEXT NOT NULL REFERENCES workspaces (id) ON DELETE CASCADE,
  url TEXT NOT NULL,
  pageKey TEXT NOT NULL,
  hasPageMetadata INTEGER NOT NULL,
  citationKey TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  editedFields TEXT NOT NULL,
  metadata TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX sourcesByPage ON sources (workspaceId, pageKey);
CREATE UNIQUE INDEX sourcesByCitationKey ON sources (workspaceId, citationKey);
CREATE INDEX sourcesByTime ON sources (workspaceId, createdAt);

CREATE TABLE savedCopies (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  workspaceId TEXT NOT NULL REFERENCES workspaces (id) ON DELETE CASCADE,
  format TEXT NOT NULL CHECK (format IN ('html', 'pdf')),
  fileId TEXT NOT NULL,
  byteCount INTEGER NOT NULL,
  isLocalFile INTEGER NOT NULL,
  savedAt TEXT NOT NULL,
  title TEXT NOT NULL,
  url TEXT NOT NULL,
  pageKey TEXT NOT NULL
) STRICT;
CREATE INDEX savedCopiesByPage ON savedCopies (workspaceId, pageKey, savedAt);
CREATE INDEX savedCopiesByFile ON savedCopies (fileId, isLocalFile, byteCount);
CREATE INDEX localFilesByTime ON savedCopies (workspaceId, savedAt) WHERE isLocalFile;

CREATE TABLE captures (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  workspaceId TEXT NOT NULL REFERENCES workspaces (id) ON DELETE CASCADE,
  sourceId TEXT NOT NULL REFERENCES sources (id),
  urlVariant TEXT NOT NULL,
  savedCopyId TEXT REFERENCES savedCopies (id) ON DELETE SET NULL,
  type TEXT NOT NULL CHECK (type IN ('insight', 'source_fact', 'question', 'action')),
  isTyped INTEGER NOT NULL,
  isDone INTEGER NOT NULL,
  capturedAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  pageTitle TEXT NOT NULL,
  pageUrl TEXT NOT NULL,
  pdfPage TEXT,
  quote TEXT NOT NULL,
  annotation TEXT NOT NULL,
  anchor TEXT,
  textFragment TEXT
) STRICT;
CREATE INDEX capturesByWorkspace ON captures (workspaceId, capturedAt);
CREATE UNIQUE INDEX capturesByType ON captures (workspaceId, type, capturedAt, sequence);
CREATE INDEX capturesBySource ON captures (sourceId, urlVariant, capturedAt);
CREATE INDEX capturesBySavedCopy ON captures (savedCopyId) WHERE savedCopyId IS NOT NULL;

CREATE TABLE captureTexts (
  captureSequence INTEGER PRIMARY KEY REFERENCES captures (sequence) ON DELETE CASCADE,
  foldedText TEXT NOT NULL
) STRICT;

CREATE TABLE captureSignatures (
  workspaceId TEXT NOT NULL,
  capturedAt TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  type TEXT NOT NULL,
  ${Array.from({ length: 64 }, (_item, index) => `word${index} INTEGER NOT NULL`).join(', ')},
  PRIMARY KEY (workspaceId, capturedAt, sequence),
  FOREIGN KEY (workspaceId, type, capturedAt, sequence)
    REFERENCES captures (workspaceId, type, capturedAt, sequence)
    ON UPDATE CASCADE ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE drafts (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  workspaceId TEXT NOT NULL REFERENCES workspaces (id) ON DELETE CASCADE,
  savedCopyId TEXT REFERENCES savedCopies (id) ON DELETE SET NULL,
  pageKey TEXT NOT NULL,
  content TEXT NOT NULL
) STRICT;
CREATE INDEX draftsByWorkspace ON drafts (workspaceId);
CREATE INDEX draftsBySavedCopy ON drafts (savedCopyId);

CREATE TABLE trailEntries (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  workspaceId TEXT NOT NULL REFERENCES workspaces (id) ON DELETE CASCADE,
  firstVisitedAt TEXT NOT NULL,
  lastVisitedAt TEXT NOT NULL,
  visitCount INTEGER NOT NULL CHECK (visitCount >= 1),
  title TEXT NOT NULL,
  url TEXT NOT NULL,
  visitedUrl TEXT NOT NULL,
  foldedText TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX trailEntriesByUrl ON trailEntries (workspaceId, url);
CREATE INDEX trailEntriesByTime ON trailEntries (workspaceId, lastVisitedAt);

CREATE TABLE readingPositions (
  workspaceId TEXT NOT NULL REFERENCES workspaces (id) ON DELETE CASCADE,
  url TEXT NOT NULL,
  position REAL NOT NULL,
  PRIMARY KEY (workspaceId, url)
) STRICT, WITHOUT ROWID;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  preferences TEXT NOT NULL DEFAULT '{}',
  updatedAt TEXT,
  lastWorkspaceId TEXT REFERENCES workspaces (id) ON DELETE SET NULL
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;

function createCountUpdate(row: 'NEW' | 'OLD', operator: '+' | '-'): string {
  return `UPDATE workspaces SET
    insightCount = insightCount ${operator} (${row}.type = 'insight'),
    sourceFactCount = sourceFactCount ${operator} (${row}.type = 'source_fact'),
    questionCount = questionCount ${operator} (${row}.type = 'question'),
    actionCount = actionCount ${operator} (${row}.type = 'action')
  WHERE id = ${row}.workspaceId;`;
}

const COUNT_TRIGGERS = `
CREATE TRIGGER countInsertedCapture AFTER INSERT ON captures BEGIN
  ${createCountUpdate('NEW', '+')}
END;
CREATE TRIGGER countDeletedCapture AFTER DELETE ON captures BEGIN
  ${createCountUpdate('OLD', '-')}
END;
CREATE TRIGGER countUpdatedCapture AFTER UPDATE OF workspaceId, type ON captures BEGIN
  ${createCountUpdate('OLD', '-')}
  ${createCountUpdate('NEW', '+')}
END;
CREATE TRIGGER countInsertedTrailEntry AFTER INSERT ON trailEntries BEGIN
  UPDATE workspaces SET trailCount = trailCount + 1 WHERE id = NEW.workspaceId;
END;
CREATE TRIGGER countDeletedTrailEntry AFTER DELETE ON trailEntries BEGIN
  UPDATE workspaces SET trailCount = trailCount - 1 WHERE id = OLD.workspaceId;
END;
`;

export function createInitialSchema(client: SqlClient): Promise<void> {
  return client.executeScript(TABLES + COUNT_TRIGGERS);
}
