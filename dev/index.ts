// The development entry point. It hands App the real adapters where they run, and stand-ins elsewhere.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { DevelopmentApp } from './DevelopmentApp';

// Each is loaded on demand, because importing a native module throws in a browser.
async function createEnvironment() {
  const environmentModule =
    Platform.OS === 'web'
      ? await import('./preview/createPreviewEnvironment')
      : await import('./createPhoneEnvironment');
  return environmentModule.createEnvironment();
}

const environment = createEnvironment();

registerRootComponent(() => createElement(DevelopmentApp, { environment }));
