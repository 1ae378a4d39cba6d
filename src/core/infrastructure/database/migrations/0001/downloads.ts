export const DOWNLOAD_TABLES = `
CREATE TABLE download (
  id TEXT PRIMARY KEY,
  state TEXT NOT NULL CHECK (state IN ('queued', 'done', 'failed')),
  failure TEXT,
  target_json TEXT NOT NULL,
  recording_json TEXT
) STRICT;

CREATE TABLE media_cache (
  key TEXT PRIMARY KEY,
  json TEXT NOT NULL
) STRICT;
`;
