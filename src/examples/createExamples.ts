// The built-in read-only projects, in the current language.
import type { i18n } from 'i18next';
import { createBoosterExample } from './boosterExample';
import type { Example } from './ExampleBuilder';
import { createHouseExample } from './houseExample';
import { createTourExample } from './tourExample';

export function createExamples({ t }: i18n): Example[] {
  return [createBoosterExample(t), createHouseExample(t), createTourExample(t)];
}
