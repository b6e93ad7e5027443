export const settings = {
  sections: { appearance: 'Appearance', runtime: 'Runtime', about: 'About' },
  language: 'Language',
  systemDefault: 'Same as the phone',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark' },
  keepAwake: 'Keep the screen awake',
  keepAwakeHelp: 'While a panel is running',
  defaultPoll: 'Default poll interval',
  defaultPollHelp: 'For new connections',
  milliseconds: '{{value}} ms',
  wifiOnly: 'Reach devices over Wi-Fi only',
  wifiOnlyHelp:
    'For a plant Wi-Fi without internet, which Android may bypass. Restart Tagdeck after turning this off.',
  plan: 'Plan',
  version: 'Version',
  safety:
    'Tagdeck is not a safety device and not an emergency stop. A phone can lose power or its network at any moment.',
};
