export const RECORDS = `
  -- The hash and size are null for a page of version 1, until it is first checked.
  ALTER TABLE pages ADD COLUMN sha256 TEXT;
  ALTER TABLE pages ADD COLUMN bytes INTEGER;
  ALTER TABLE pages ADD COLUMN damaged INTEGER NOT NULL DEFAULT 0;
  -- Its document was refused, so it goes first when its user needs room.
  ALTER TABLE pages ADD COLUMN released INTEGER NOT NULL DEFAULT 0;

  -- Requests that may never make a document.
  CREATE TABLE cancellations (
    userId TEXT NOT NULL REFERENCES users,
    requestId TEXT NOT NULL,
    PRIMARY KEY (userId, requestId)
  ) STRICT, WITHOUT ROWID;
`;
