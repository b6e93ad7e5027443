// The tables of the project database. Append to this list; a released entry never changes.
export const PROJECT_MIGRATIONS = [
  `CREATE TABLE projects (
     id TEXT PRIMARY KEY,
     local_revision INTEGER NOT NULL,
     json TEXT NOT NULL
   );
   CREATE TABLE project_parts (
     project_id TEXT NOT NULL,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (project_id, kind, id)
   );
   CREATE TABLE device_state (
     project_id TEXT NOT NULL,
     kind TEXT NOT NULL,
     key TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (project_id, kind, key)
   );`,
];
