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
`;
