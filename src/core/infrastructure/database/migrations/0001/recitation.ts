export const RECITATION_TABLES = `
CREATE TABLE recitation_session (
  id TEXT PRIMARY KEY,
  from_surah INTEGER NOT NULL,
  from_ayah INTEGER NOT NULL,
  to_surah INTEGER NOT NULL,
  to_ayah INTEGER NOT NULL,
  started_at INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  mistakes INTEGER NOT NULL,
  skipped INTEGER NOT NULL,
  extra INTEGER NOT NULL
) STRICT;
CREATE INDEX recitation_session_by_date ON recitation_session (started_at);
`;
