import { FakeClock } from '../../test/FakeClock';
import { migrateProjectDocument } from '../domain/migrateProjectDocument';
import { collectReferences } from '../domain/references';
import { createSimulatedDriverFactory } from '../drivers/simulated/createSimulatedDriverFactory';
import { createI18n } from '../locales/createI18n';
import { getWidgetDefinition, WIDGET_TYPES } from '../widgets/definitions';
import { getDataKind } from '../widgets/widgetDefinition';
import { createExamples } from './createExamples';

const documents = createExamples(createI18n()).map((example) => example.document);
const widgets = documents.flatMap(({ panels }) => panels.flatMap((panel) => panel.widgets));

describe.each(documents)('$project.name', (document) => {
  const { tags } = document.connections[0];

  test('has unique ids and no dangling reference', () => {
    expect(migrateProjectDocument(document)).toEqual(document);
  });

  test('fits the Free tier', () => {
    expect(document.panels.length).toBeLessThanOrEqual(3);
  });

  test('binds each role to a tag of an accepted kind, and writes only to writable tags', () => {
    const references = collectReferences(document).tagReferences.filter(
      ({ kind }) => kind === 'widget',
    );
    const mismatches = references.filter(({ widget, role, tagId }) => {
      const binding = getWidgetDefinition(widget.type).bindings.find((item) => item.role === role);
      const tag = tags.find(({ id }) => id === tagId);
      return (
        !binding.dataKinds.includes(getDataKind(tag.dataType)) ||
        (binding.isWritten && tag.access !== 'ReadWrite')
      );
    });
    expect(mismatches).toEqual([]);
  });

  test('raises no alarm by itself in ten minutes', async () => {
    const clock = new FakeClock();
    const driver = createSimulatedDriverFactory({ clock })();
    await driver.connect();
    const raisedMessages = new Set();
    for (let second = 0; second < 600; second += 2) {
      const { results } = await driver.readBatch(tags);
      for (const { tagId, condition, limit, message } of document.alarms) {
        const { value } = results.get(tagId);
        if ({ above: value > limit, below: value < limit, on: value }[condition])
          raisedMessages.add(message);
      }
      await clock.advance(2000);
    }
    expect([...raisedMessages]).toEqual([]);
  });
});

test('the examples use every widget type that needs no stored file', () => {
  expect(WIDGET_TYPES.filter((type) => !widgets.some((widget) => widget.type === type))).toEqual([
    'image',
  ]);
});

test('the examples use all three button modes', () => {
  const modes = widgets.flatMap(({ props }) => props.buttonMode ?? []);
  expect(new Set(modes)).toEqual(new Set(['momentary', 'toggle', 'set']));
});
