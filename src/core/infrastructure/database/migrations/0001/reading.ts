export const READING_TABLES = `
CREATE TABLE reading_position (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  page INTEGER NOT NULL CHECK (page BETWEEN 1 AND 604),
  updated_at INTEGER NOT NULL
) STRICT;
`;
