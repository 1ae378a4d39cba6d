export const PRAYER_TABLES = `
CREATE TABLE prayer_settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  settings_json TEXT NOT NULL CHECK (json_valid(settings_json))
) STRICT;
`;
