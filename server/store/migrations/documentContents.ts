export const DOCUMENT_CONTENTS = `
  -- The words that the phone read, as JSON. They are large, so lists of documents leave them unread.
  CREATE TABLE pageTexts (sequence INTEGER PRIMARY KEY REFERENCES documents, texts TEXT NOT NULL) STRICT;

  -- The documents whose page files the retention setting has removed.
  CREATE TABLE removedPages (sequence INTEGER PRIMARY KEY REFERENCES documents) STRICT;
`;
