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
];
