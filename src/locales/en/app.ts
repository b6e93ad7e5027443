// Text of the shared components and of the app as a whole.
export const app = {
  name: 'Tagdeck',
  checkFields: 'Check the fields marked in red.',
  choose: 'Choose',
  color: { apply: 'Use this color', automatic: 'Automatic', custom: 'Other color' },
  crashFailure: {
    title: 'Something went wrong',
    text: 'This screen stopped, and any running panel with it. Your projects are kept.',
  },
  justNow: 'just now',
  loading: 'Loading',
  nameLabel: 'Name',
  saveFailed: 'Your changes could not be saved. Free some storage; Tagdeck keeps trying.',
  startFailure: {
    title: 'Tagdeck could not start',
    text: 'Its storage could not be opened. Free some space, or update the app if a newer version was installed before.',
  },
  unreadableImage: 'This image cannot be read. Choose a PNG or JPEG file.',
  tabs: { Projects: 'Projects', Examples: 'Examples', Settings: 'Settings' },
  unexpectedError:
    'That did not work, and nothing was changed. Check the free storage and try again.',
};
