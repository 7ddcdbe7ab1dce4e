export const PEOPLE = `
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
`;
