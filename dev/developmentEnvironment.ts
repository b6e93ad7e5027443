// What the development entry point builds for a phone or for the preview.
import type { MutableObservable } from '../src/domain/observable';
import type { AppDependencies } from '../src/services/appDependencies';
import type { FakeBilling } from './FakeBilling';

export interface DevelopmentControls {
  billing: FakeBilling;
  /** Only in the preview; a phone has the real thing. */
  isOnline?: MutableObservable<boolean>;
  isActive?: MutableObservable<boolean>;
}

export interface DevelopmentEnvironment {
  dependencies: AppDependencies;
  controls: DevelopmentControls;
  isControlHandleHidden?: boolean;
}
