export const OFFICE = `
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
