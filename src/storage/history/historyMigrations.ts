// The tables of the history database. Append to this list; a released entry never changes.
export const HISTORY_MIGRATIONS = [
  `CREATE TABLE events (
     project_id TEXT NOT NULL,
     sequence INTEGER NOT NULL,
     kind TEXT NOT NULL,
     time_ms REAL NOT NULL,
     search_text TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (project_id, sequence)
   );`,
  `CREATE TABLE trend_blocks (
     id INTEGER PRIMARY KEY,
     project_id TEXT NOT NULL,
     tag_id TEXT NOT NULL,
     start_ms INTEGER NOT NULL,
     end_ms INTEGER NOT NULL,
     last_segment INTEGER NOT NULL,
     sample_count INTEGER NOT NULL,
     byte_count INTEGER NOT NULL
   );
   CREATE INDEX trend_blocks_by_tag ON trend_blocks (project_id, tag_id);
   CREATE TABLE trend_points (
     block_id INTEGER NOT NULL,
     level INTEGER NOT NULL,
     time_ms INTEGER NOT NULL,
     value REAL NOT NULL,
     segment INTEGER NOT NULL,
     PRIMARY KEY (block_id, level, time_ms)
   ) WITHOUT ROWID;`,
];
