export const ADHKAR_TABLES = `
CREATE TABLE dhikr_progress (
  dhikr_id TEXT PRIMARY KEY,
  count INTEGER NOT NULL,
  target INTEGER NOT NULL,
  favourite INTEGER NOT NULL CHECK (favourite IN (0, 1)),
  day TEXT NOT NULL
) STRICT;
`;
