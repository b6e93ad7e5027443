// How an end-to-end test or a benchmark configures the preview, and reaches its controls.
import type { ProjectDocument } from '../../src/domain/projectDocument';
import type { LogEvent } from '../../src/runtime/eventLog';
import type { Settings } from '../../src/stores/createSettingsStore';
import type { DevelopmentControls } from '../developmentEnvironment';
import type { FakeStoreState } from '../FakeBilling';

/** Stored before the first start. A reload keeps whatever the app has stored since. */
export interface PreviewSeed {
  projects?: ProjectDocument[];
  /** Oldest first, by project id. */
  events?: Record<string, LogEvent[]>;
  settings?: Partial<Settings>;
  store?: Partial<FakeStoreState>;
}

declare global {
  var tagdeckSetup: { bridgeUrl: string; seed: PreviewSeed } | undefined;
  var tagdeckControls: Required<DevelopmentControls> | undefined;
}
