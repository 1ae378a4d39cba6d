export const DOWNLOAD_TABLES = `
CREATE TABLE audio_download (
  reciter_id TEXT NOT NULL,
  surah INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'done', 'failed')),
  bytes INTEGER NOT NULL,
  PRIMARY KEY (reciter_id, surah)
) STRICT;

CREATE TABLE recitation_model (
  version TEXT PRIMARY KEY,
  size_bytes INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('downloading', 'ready', 'failed'))
) STRICT;
`;
