export const VERSION_1 = `
  CREATE TABLE server (id TEXT NOT NULL) STRICT;
  INSERT INTO server VALUES (lower(hex(randomblob(16))));

  -- A removed user keeps their row, without a password, so that the name gets its id back.
  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    username TEXT NOT NULL UNIQUE,
    displayName TEXT NOT NULL,
    passwordHash TEXT,
    licensed INTEGER NOT NULL,
    kinds TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sessions (
    tokenHash TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users,
    expiresAt INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- Every set of document types that has been served, for captures that were made under it.
  CREATE TABLE setups (version TEXT PRIMARY KEY, docTypes TEXT NOT NULL) STRICT;

  -- Rows lie in order of arrival, so claiming new pages touches little however many are stored.
  CREATE TABLE pages (
    ref TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL REFERENCES users,
    file TEXT NOT NULL,
    uploadedAt INTEGER NOT NULL,
    claimed INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX unclaimedPages ON pages (userId) WHERE claimed = 0;

  CREATE TABLE documents (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL REFERENCES users,
    requestId TEXT NOT NULL,
    contentHash TEXT NOT NULL,
    receivedAt INTEGER NOT NULL,
    record TEXT NOT NULL,
    pageFiles TEXT NOT NULL,
    UNIQUE (userId, requestId)
  ) STRICT;

  -- The pending deliveries. A row lasts until its document is in the queue's folder.
  CREATE TABLE deliveries (
    sequence INTEGER PRIMARY KEY REFERENCES documents,
    queueId TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'waiting' CHECK (state IN ('waiting', 'staged', 'moved')),
    stagedIn TEXT,
    problem TEXT
  ) STRICT;
  CREATE INDEX deliveriesByQueue ON deliveries (queueId, sequence);
  `;
