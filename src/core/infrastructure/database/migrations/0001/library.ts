export const LIBRARY_TABLES = `
CREATE TABLE bookmark (
  id TEXT PRIMARY KEY,
  surah INTEGER NOT NULL,
  ayah INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (surah, ayah)
) STRICT;
CREATE INDEX bookmark_by_date ON bookmark (created_at, id);

CREATE TABLE reflection (
  id TEXT PRIMARY KEY,
  surah INTEGER NOT NULL,
  ayah INTEGER NOT NULL,
  body TEXT NOT NULL CHECK (length(body) <= 5000),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX reflection_by_date ON reflection (updated_at, id);
CREATE INDEX reflection_by_ayah ON reflection (surah, ayah, updated_at DESC, id DESC);

CREATE TABLE ribbon (
  kind TEXT PRIMARY KEY CHECK (kind IN ('wird', 'memorisation', 'review', 'recitation')),
  page INTEGER NOT NULL CHECK (page BETWEEN 1 AND 604),
  updated_at INTEGER NOT NULL
) STRICT;
`;
