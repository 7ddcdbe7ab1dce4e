export const DOCUMENT_CONTENTS = `
  -- The words that the phone read, as JSON. They are large, so lists of documents leave them unread.
  CREATE TABLE pageTexts (sequence INTEGER PRIMARY KEY REFERENCES documents, texts TEXT NOT NULL) STRICT;

  -- The documents whose pages the retention setting has removed, and the files not yet deleted.
  CREATE TABLE removedPages (sequence INTEGER PRIMARY KEY REFERENCES documents, filesLeft TEXT) STRICT;
  CREATE INDEX unfinishedRemovals ON removedPages (sequence) WHERE filesLeft IS NOT NULL;
`;
