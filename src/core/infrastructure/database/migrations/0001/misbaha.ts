export const MISBAHA_TABLES = `
CREATE TABLE misbaha_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  style_id INTEGER NOT NULL CHECK (style_id BETWEEN 1 AND 8),
  count INTEGER NOT NULL CHECK (count >= 0),
  target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 9999)
) STRICT;
`;
