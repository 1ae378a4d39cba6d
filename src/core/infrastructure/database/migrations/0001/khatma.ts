export const KHATMA_TABLES = `
CREATE TABLE khatma_plan (
  id TEXT PRIMARY KEY,
  start_page INTEGER NOT NULL,
  end_page INTEGER NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL,
  pages_per_day INTEGER NOT NULL,
  current_page INTEGER NOT NULL,
  last_done_date TEXT,
  portion_start_page INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'completed')),
  status_date TEXT NOT NULL
) STRICT;
`;
