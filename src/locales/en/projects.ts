export const projects = {
  newerVersion: 'This project comes from a newer version of Tagdeck. Update the app to open it.',
  unreadable: 'This project is damaged and cannot be opened.',
  unsavedEdits: 'This project has changes that are not saved yet. Try again in a moment.',
};
