export const MISBAHA_TABLES = `
CREATE TABLE misbaha_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  style_id INTEGER NOT NULL CHECK (style_id BETWEEN 1 AND 8),
  count INTEGER NOT NULL,
  target INTEGER NOT NULL
) STRICT;
`;
