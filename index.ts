// The release entry point.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneDependencies } from './src/platform/createPhoneDependencies';
import { unavailableBilling } from './src/platform/unavailableBilling';

const dependencies = createPhoneDependencies(unavailableBilling);

registerRootComponent(() => createElement(App, { dependencies }));
