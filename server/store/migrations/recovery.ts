export const RECOVERY = `
  -- The journal is known to have every document up to this sequence. It may well have later ones.
  ALTER TABLE server ADD COLUMN journaledThrough INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE cancellations ADD COLUMN cancelledAt INTEGER NOT NULL DEFAULT 0;
  UPDATE cancellations SET cancelledAt = unixepoch() * 1000;
  CREATE INDEX cancellationsByAge ON cancellations (cancelledAt);

  -- What tus asks to be given back as it came. Null once a document has claimed the page.
  ALTER TABLE pages ADD COLUMN uploadMetadata TEXT;
`;
