export const VERSION_2 = `
  -- The hash and size are null for a page of version 1, until it is first checked.
  ALTER TABLE pages ADD COLUMN sha256 TEXT;
  ALTER TABLE pages ADD COLUMN bytes INTEGER;
  ALTER TABLE pages ADD COLUMN damaged INTEGER NOT NULL DEFAULT 0;
  -- The page's document was refused, so it is deleted first when its user's quota is full.
  ALTER TABLE pages ADD COLUMN released INTEGER NOT NULL DEFAULT 0;

  -- Requests that may never make a document.
  CREATE TABLE cancellations (
    userId TEXT NOT NULL REFERENCES users,
    requestId TEXT NOT NULL,
    PRIMARY KEY (userId, requestId)
  ) STRICT, WITHOUT ROWID;

  -- After a failure, a delivery is not tried again before dueAt.
  ALTER TABLE deliveries ADD COLUMN failures INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE deliveries ADD COLUMN dueAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE deliveries ADD COLUMN redelivery INTEGER NOT NULL DEFAULT 0;
  DROP INDEX deliveriesByQueue;
  CREATE INDEX deliveriesByQueue ON deliveries (queueId, dueAt, sequence);
  CREATE INDEX failedDeliveries ON deliveries (failures) WHERE failures > 0;

  -- Why a whole queue waits: one row, however many documents it has.
  CREATE TABLE queueProblems (queue TEXT PRIMARY KEY, problem TEXT NOT NULL) STRICT;
  UPDATE deliveries SET problem = NULL;

  -- The words that the phone read, as JSON. They are large, so lists of documents leave them unread.
  CREATE TABLE pageTexts (sequence INTEGER PRIMARY KEY REFERENCES documents, texts TEXT NOT NULL) STRICT;

  -- The documents whose pages the retention setting has removed, and the files not yet deleted.
  CREATE TABLE removedPages (sequence INTEGER PRIMARY KEY REFERENCES documents, filesLeft TEXT) STRICT;
  CREATE INDEX unfinishedRemovals ON removedPages (sequence) WHERE filesLeft IS NOT NULL;

  ALTER TABLE users ADD COLUMN office INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE users ADD COLUMN lastContactAt INTEGER;
  -- How many documents the user's phone last said were unsent.
  ALTER TABLE users ADD COLUMN unsent INTEGER;

  -- Apart from the app's sessions, so that neither kind of token opens the other's routes.
  CREATE TABLE officeSessions (
    tokenHash TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users,
    expiresAt INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE invitations (
    codeHash TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users,
    expiresAt INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- What the office lists about each document. The catalog fills it from "documents", in order.
  CREATE TABLE catalog (
    sequence INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    -- Negative for a refund, and 0 without an amount.
    cents INTEGER NOT NULL,
    -- Shared by a document and its corrections. Null for one that is no correction and has none.
    family TEXT,
    replaced INTEGER NOT NULL DEFAULT 0,
    -- Equal for documents that seem to be the same paper. Null once replaced.
    duplicateKey TEXT,
    duplicate INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX catalogFamilies ON catalog (family) WHERE family IS NOT NULL;
  CREATE INDEX catalogByDuplicateKey ON catalog (duplicateKey) WHERE duplicateKey IS NOT NULL;
  CREATE INDEX catalogDuplicates ON catalog (sequence) WHERE duplicate = 1;

  -- The words and filter values of each document that is not replaced. The rowid is its sequence.
  CREATE VIRTUAL TABLE catalogTerms USING fts5 (
    terms, tokenize = "ascii tokenchars '._'", detail = none, columnsize = 0
  );

  -- The count and sum for each term, so that a common one costs no more than a rare one.
  CREATE TABLE catalogTotals (
    term TEXT NOT NULL,
    kind TEXT NOT NULL,
    count INTEGER NOT NULL,
    cents INTEGER NOT NULL,
    PRIMARY KEY (term, kind)
  ) STRICT, WITHOUT ROWID;

  -- For each full block of documents, in base 64: their cents as 64-bit floats, and a bitmap for
  -- each common term. Only the bitmap of "all" leaves out a document that was replaced later.
  CREATE TABLE catalogBlocks (block INTEGER PRIMARY KEY, cents TEXT NOT NULL) STRICT;
  CREATE TABLE catalogBitmaps (
    term TEXT NOT NULL,
    block INTEGER NOT NULL,
    bits TEXT NOT NULL,
    PRIMARY KEY (term, block)
  ) STRICT;

  -- The open requests for a retake. A row lasts until a correction replaces its document.
  CREATE TABLE retakes (
    sequence INTEGER PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users,
    note TEXT NOT NULL,
    askedBy TEXT NOT NULL,
    askedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX retakesByUser ON retakes (userId);
`;
