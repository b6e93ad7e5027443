// The Simulate switch, its banner, and the sheet that sets simulated tags.
export const simulation = {
  title: 'Simulation',
  menuHelp: 'Try the panel without its devices.',
  switchLabel: 'Simulate',
  switchHelp: 'Run without the device. Values stay on this phone.',
  simulating: 'Simulating',
  previewNotice: 'These values are simulated, not read from the device.',
  banner: {
    label: 'Simulation: {{names}}. Set values',
    text: 'Not the real {{names}}',
    action: 'Set values',
  },
  stop: {
    title: 'Use the real device?',
    text: 'The panel will connect to {{name}}, and its controls will write to the machine.',
    confirm: 'Connect',
  },
  off: {
    title: 'Using the real device',
    text: 'Turn on Simulate to set this connection’s values by hand.',
  },
  noTags: 'This connection has no tags to simulate.',
  signal: 'Signal',
  signals: { value: 'Value', sine: 'Sine', ramp: 'Ramp' },
  waveform: '{{signal}}, {{seconds}} s',
  minimum: 'From',
  maximum: 'To',
  period: 'Period',
  boolWaveformHelp: 'The tag is on for half of each period.',
  quality: 'Quality',
  qualities: { Good: 'Good', Uncertain: 'Uncertain', Bad: 'Bad' },
  apply: 'Apply',
};
