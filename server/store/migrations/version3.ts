export const VERSION_3 = `
  -- What each device last said was unsent there. users.unsent is the sum.
  CREATE TABLE unsentCounts (
    userId TEXT NOT NULL,
    -- Empty for an app that does not name its device.
    deviceId TEXT NOT NULL,
    unsent INTEGER NOT NULL,
    reportedAt INTEGER NOT NULL,
    PRIMARY KEY (userId, deviceId)
  ) STRICT;

  -- The catalog is derived from "documents", and fills itself again once it is made anew.
  DROP TABLE catalog;
  DROP TABLE catalogTerms;
  DROP TABLE catalogTotals;
  DROP TABLE catalogBlocks;
  DROP TABLE catalogBitmaps;

  -- The last document taken in, and a digest of the settings that "day" and "cents" depend on.
  CREATE TABLE catalogProgress (sequence INTEGER NOT NULL, settings TEXT NOT NULL) STRICT;
  INSERT INTO catalogProgress VALUES (0, '');

  -- What the office filters and adds up.
  CREATE TABLE catalog (
    sequence INTEGER PRIMARY KEY,
    day TEXT NOT NULL,
    -- Negative for a refund, and 0 without an amount.
    cents INTEGER NOT NULL,
    kind TEXT NOT NULL,
    userId TEXT NOT NULL,
    receivedAt INTEGER NOT NULL,
    -- Folded, for sorting and comparing. Empty without a job.
    title TEXT NOT NULL,
    sender TEXT NOT NULL,
    job TEXT NOT NULL,
    card TEXT,
    -- Equal for an invoice and its receiver tickets.
    purchase TEXT,
    -- Why it needs a look. All are 0 once it is replaced.
    suggested INTEGER NOT NULL,
    doubtful INTEGER NOT NULL,
    unreadable INTEGER NOT NULL,
    duplicate INTEGER NOT NULL DEFAULT 0,
    crossed INTEGER NOT NULL DEFAULT 0,
    -- The fields that were doubtful on arrival, as JSON.
    doubtKeys TEXT,
    -- The suggestions that are still unconfirmed, as JSON. Null while the document has no history.
    unconfirmedKeys TEXT,
    -- Equal for documents that seem to be the same paper. Null once replaced or void.
    duplicateKey TEXT,
    notDuplicateAt INTEGER,
    voided INTEGER NOT NULL DEFAULT 0,
    -- What the batches have posted for it. Null if nothing, or if that has been reversed.
    postedCents INTEGER,
    -- Shared by a document and its corrections. Null for one that is no correction and has none.
    family TEXT,
    replaced INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX catalogByKind ON catalog (kind);
  CREATE INDEX catalogByUser ON catalog (userId);
  CREATE INDEX catalogByDay ON catalog (day);
  CREATE INDEX catalogByCents ON catalog (cents);
  CREATE INDEX catalogByTitle ON catalog (title);
  CREATE INDEX catalogBySender ON catalog (sender);
  CREATE INDEX catalogByJob ON catalog (job);
  CREATE INDEX catalogByPurchase ON catalog (purchase) WHERE purchase IS NOT NULL;
  CREATE INDEX catalogVoided ON catalog (sequence) WHERE voided = 1;
  CREATE INDEX catalogFamilies ON catalog (family) WHERE family IS NOT NULL;
  CREATE INDEX catalogByDuplicateKey ON catalog (duplicateKey) WHERE duplicateKey IS NOT NULL;
  CREATE INDEX catalogDue ON catalog (sequence)
    WHERE postedCents IS NOT iif(replaced OR voided, NULL, cents);
  CREATE INDEX catalogNeedsLook ON catalog (sequence)
    WHERE suggested + doubtful + unreadable + duplicate + crossed > 0;

  -- The search terms of each document, which never change. The rowid is its sequence.
  CREATE VIRTUAL TABLE catalogTerms USING fts5 (
    terms, content = '', tokenize = "ascii tokenchars '$@_.#'", detail = none, columnsize = 0
  );
  -- To seek backwards, FTS5 decodes whole pages. Small ones keep that quick for a common word.
  INSERT INTO catalogTerms (catalogTerms, rank) VALUES ('pgsz', 1000);
  CREATE VIRTUAL TABLE catalogVocabulary USING fts5vocab (catalogTerms, instance);

  -- All that the office has done, in order. An entry is JSON, and never changes.
  CREATE TABLE history (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    documentId TEXT,
    chargeId TEXT,
    entry TEXT NOT NULL
  ) STRICT;
  CREATE INDEX historyByDocument ON history (documentId) WHERE documentId IS NOT NULL;
  CREATE INDEX historyByCharge ON history (chargeId) WHERE chargeId IS NOT NULL;

  -- A batch's file is in its entry of the history. The summary is the rest of that entry.
  CREATE TABLE batches (number INTEGER PRIMARY KEY, entryId TEXT NOT NULL, summary TEXT NOT NULL) STRICT;

  -- The rows of the batches, in order.
  CREATE TABLE postings (
    place INTEGER PRIMARY KEY,
    batch INTEGER NOT NULL,
    documentId TEXT NOT NULL,
    cents INTEGER,
    reversal INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX postingsByBatch ON postings (batch);
  CREATE INDEX postingsByDocument ON postings (documentId);

  -- The last entry that history.jsonl is known to have, and the file's length then.
  CREATE TABLE historyProgress (through INTEGER NOT NULL, length INTEGER NOT NULL) STRICT;
  INSERT INTO historyProgress VALUES (0, 0);

  -- The office's requests, each under the id of the entry that made it.
  CREATE TABLE requests (
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL,
    documentId TEXT,
    chargeId TEXT,
    closedAs TEXT CHECK (closedAs IN ('withdrawn', 'declined')),
    reason TEXT,
    job TEXT,
    jobLabel TEXT,
    -- The id of the document that was sent for it.
    answeredBy TEXT,
    state TEXT AS (coalesce(closedAs, iif(answeredBy IS NULL, 'open', 'answered')))
  ) STRICT;
  CREATE INDEX openRequests ON requests (userId) WHERE state = 'open';
  CREATE INDEX openRetakes ON requests (documentId) WHERE state = 'open';
  CREATE INDEX requestsByDocument ON requests (documentId) WHERE documentId IS NOT NULL;
  CREATE INDEX requestsByCharge ON requests (chargeId) WHERE chargeId IS NOT NULL;
  CREATE INDEX requestsByAnswer ON requests (answeredBy) WHERE answeredBy IS NOT NULL;

  -- Version 2's open requests become entries, under ids that every copy of the database derives alike.
  INSERT INTO history (id, documentId, entry)
  SELECT entryId, id, json_object('type', 'askRetake', 'documentId', id, 'userId', userId,
    'note', note, 'at', strftime('%Y-%m-%dT%H:%M:%fZ', askedAt / 1000.0, 'unixepoch'),
    'by', json_object('username', '', 'displayName', askedBy), 'id', entryId)
  FROM (SELECT retakes.*, id, id || '-' || askedAt AS entryId FROM retakes JOIN documents USING (sequence))
  ORDER BY askedAt;
  INSERT INTO requests (id, userId, documentId) SELECT id, entry ->> 'userId', documentId FROM history;
  DROP TABLE retakes;

  -- The present version of each document that waits for a retake.
  CREATE VIEW retakes AS SELECT present.sequence FROM requests INDEXED BY openRetakes
    CROSS JOIN documents ON documents.id = documentId
    CROSS JOIN catalog AS asked ON asked.sequence = documents.sequence
    CROSS JOIN catalog AS present ON present.sequence = asked.sequence OR present.family = asked.family
    WHERE state = 'open' AND documentId IS NOT NULL AND NOT present.replaced AND NOT present.voided;

  -- Each imported file. It is complete once linesKept has reached lineCount.
  CREATE TABLE statements (
    number INTEGER PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    firstDay TEXT NOT NULL,
    lastDay TEXT NOT NULL,
    lineCount INTEGER NOT NULL,
    cents INTEGER NOT NULL,
    -- The numbers of the earlier downloads whose place it takes, as JSON.
    replaces TEXT NOT NULL,
    linesKept INTEGER NOT NULL DEFAULT 0,
    removed INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE statementLines (
    statement INTEGER NOT NULL,
    chargeId TEXT NOT NULL,
    UNIQUE (chargeId, statement)
  ) STRICT;
  CREATE INDEX linesByStatement ON statementLines (statement);

  -- Each charge or refund once, however many statements have it.
  CREATE TABLE charges (
    id TEXT PRIMARY KEY,
    day TEXT NOT NULL,
    isPostingDay INTEGER NOT NULL,
    postedDay TEXT NOT NULL,
    cents INTEGER NOT NULL,
    description TEXT NOT NULL,
    last4 TEXT NOT NULL,
    cardName TEXT NOT NULL,
    card TEXT NOT NULL,
    -- The receipt that it is tied to, and whether that has since been corrected or voided.
    documentId TEXT,
    tiedByClerk INTEGER NOT NULL DEFAULT 0,
    outdated INTEGER NOT NULL DEFAULT 0,
    -- A clerk's explanation.
    reason TEXT,
    job TEXT
  ) STRICT;
  CREATE INDEX chargesByDay ON charges (day);
  CREATE INDEX chargesByCard ON charges (card);
  CREATE INDEX untiedCharges ON charges (day) WHERE documentId IS NULL;
  CREATE INDEX outdatedTies ON charges (id) WHERE outdated;
  CREATE UNIQUE INDEX ties ON charges (documentId) WHERE documentId IS NOT NULL;
  CREATE INDEX receiptsByArrivalDay ON catalog (receivedAt / 86400000) WHERE kind = 'cc_receipt';

  CREATE TRIGGER outdateTie AFTER UPDATE OF replaced, voided ON catalog
  WHEN new.replaced OR new.voided BEGIN
    UPDATE charges SET outdated = 1
    WHERE documentId = (SELECT id FROM documents WHERE sequence = new.sequence);
  END;

  -- The receipts that a clerk has refused for a charge, or untied from it.
  CREATE TABLE refusals (
    chargeId TEXT NOT NULL,
    documentId TEXT NOT NULL,
    wasTied INTEGER NOT NULL,
    PRIMARY KEY (chargeId, documentId)
  ) STRICT, WITHOUT ROWID;

  -- Whom the staff list or a clerk has named for a card, as JSON.
  CREATE TABLE cardHolders (card TEXT PRIMARY KEY, holders TEXT NOT NULL) STRICT;

  -- The journal is known to have every document up to this sequence. It may well have later ones.
  ALTER TABLE server ADD COLUMN journaledThrough INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE cancellations ADD COLUMN cancelledAt INTEGER NOT NULL DEFAULT 0;
  UPDATE cancellations SET cancelledAt = unixepoch() * 1000;
  CREATE INDEX cancellationsByAge ON cancellations (cancelledAt);

  -- What tus asks to be given back as it came. Null once a document has claimed the page.
  ALTER TABLE pages ADD COLUMN uploadMetadata TEXT;
`;
