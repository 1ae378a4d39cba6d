export const WORD_CARD_TABLES = `
CREATE TABLE word_card (
  id TEXT PRIMARY KEY,
  surah INTEGER NOT NULL,
  ayah INTEGER NOT NULL,
  word_index INTEGER NOT NULL,
  ease REAL NOT NULL DEFAULT 2.5,
  interval_days INTEGER NOT NULL,
  due_date TEXT NOT NULL,
  lapses INTEGER NOT NULL DEFAULT 0,
  UNIQUE (surah, ayah, word_index)
) STRICT;
CREATE INDEX word_card_by_due_date ON word_card (due_date, surah, ayah, word_index);
`;
