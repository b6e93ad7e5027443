export const projects = {
  copyName: '{{name}} copy',
  copyToMine: 'Copy to my projects',
  copyNamedToMine: 'Copy {{name}} to my projects',
  copied: 'Copied to your projects',
  defaultName: 'My project',
  deleteTitle: 'Delete {{name}}?',
  deleteText:
    'Its panels, connections, tags and history are removed from this device. This cannot be undone.',
  edited: 'Edited {{time}}',
  empty: {
    title: 'No projects yet',
    text: 'Build a panel for your PLC, or try one that is already running on simulated data.',
  },
  examplesIntro:
    'These run on simulated data, with no device and no network. Copy one to see how it is built.',
  new: 'New project',
  newerVersion: 'This project comes from a newer version of Tagdeck. Update the app to open it.',
  noMatch: { title: 'Nothing found', text: 'Nothing here matches “{{query}}”.' },
  open: 'Open {{name}}',
  openExamples: 'Open examples',
  rename: 'Rename project',
  runNamed: 'Run {{name}}',
  search: 'Search projects',
  sections: { panels: 'Panels', connections: 'Connections', tags: 'Tags', alarms: 'Alarms' },
  unnamed: 'Unnamed project',
  unreadable: 'This project is damaged and cannot be opened.',
  unsavedEdits: 'This project has changes that are not saved yet. Try again in a moment.',
};
