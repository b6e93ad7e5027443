import { buildConnection, buildDocument, buildTag, buildWidget } from '../../test/documentBuilders';
import { alarmSchema } from '../domain/alarm';
import { getWriteTagId } from '../domain/widgetBase';
import { copyAlarms } from './derivedAlarms';
import { listBoundTags, matchTags, retargetWidgets } from './retarget';
import { suggestReplacements } from './suggestReplacements';
import { relabelAlarmMessage, replaceInLabel, replaceInName } from './textReplacement';
import { createWidgetFromTag } from './widgetFromTag';

const buildBool = (name, id = name) => buildTag({ id, name, dataType: 'Bool' });
const document = buildDocument({
  connections: [
    buildConnection({
      id: 'main',
      tags: [
        ...['P101_Run', 'P102_Run', 'P101_Start', 'P101_Fault', 'Permit'].map((name) =>
          buildBool(name),
        ),
        buildTag({ name: 'P102_Fault', dataType: 'String' }),
      ],
    }),
    buildConnection({
      id: 'backup',
      tags: [buildBool('P101_Run', 'backupRun'), buildBool('P102_Start', 'backupStart')],
    }),
  ],
});
const defaultRule = {
  searchText: 'P101',
  replacementText: 'P102',
  connectionId: null,
  keepsUnchangedTags: false,
};

function retarget(type, bindings, ruleFields = {}) {
  const rule = { ...defaultRule, ...ruleFields };
  const widgets = [buildWidget({ type, bindings, props: { caption: 'Pump P-101' } })];
  return retargetWidgets(
    widgets,
    matchTags(document, listBoundTags(document, widgets), rule),
    rule,
  )[0];
}

test('replaces the text in bindings and labels', () => {
  expect(retarget('pump', { value: 'P101_Run' })).toMatchObject({
    bindings: { value: 'P102_Run' },
    props: { caption: 'Pump P-102' },
  });
});

test('a missed write tag falls back neither to the original nor to the value tag', () => {
  expect(
    getWriteTagId(retarget('switch', { value: 'P101_Run', write: 'P101_Start' }).bindings),
  ).toBeNull();
});

test('a tag of another data kind is a miss', () => {
  expect(retarget('pump', { fault: 'P101_Fault' }).bindings).toEqual({ fault: null });
});

test('a tag that the rule does not change is a miss', () => {
  expect(retarget('lamp', { value: 'Permit' }).bindings).toEqual({ value: null });
});

test('on request a display keeps an unchanged tag, and a control still does not', () => {
  const rule = { keepsUnchangedTags: true };
  expect(retarget('lamp', { value: 'Permit' }, rule).bindings).toEqual({ value: 'Permit' });
  expect(retarget('switch', { value: 'Permit' }, rule).bindings).toEqual({ value: null });
});

test('switching the connection leaves no tag on the old one', () => {
  const rule = { searchText: '', connectionId: 'backup', keepsUnchangedTags: true };
  expect(retarget('pump', { value: 'P101_Run', fault: 'Permit' }, rule).bindings).toEqual({
    value: 'backupRun',
    fault: null,
  });
});

test('choosing the original connection leaves no control on its original tag', () => {
  const rule = { searchText: '', connectionId: 'main' };
  expect(retarget('button', { value: 'P101_Start' }, rule).bindings).toEqual({ value: null });
});

test('the search and the replacement are literal text', () => {
  const rule = { searchText: '[1].', replacementText: '$&' };
  expect(replaceInName('Motor[1].Run', rule)).toBe('Motor$&Run');
  expect(replaceInLabel('Motor 1x', rule, [])).toBe('Motor 1x');
});

test.each([
  ['Pump_A', 'Pump_B', 'Pump A start', 'Pump B start'],
  ['Pump_1', 'Pump_2', 'Start Pump 1', 'Start Pump 2'],
  ['Pump_1', 'Pump_2', 'Pump_1 stopped', 'Pump_2 stopped'],
  ['Pump1', 'Pump2', 'Feedpump 1', 'FeedPump 2'],
  ['D1', 'D2', 'D 1: Speed 1500', 'D 2: Speed 1500'],
  ['P10', 'P20', 'P-101', 'P-201'],
  ['1', '2', 'Pump 1: 1500 rpm', 'Pump 2: 1500 rpm'],
  ['1', '2', 'Pump 1: 0.1 bar, 1.5 m', 'Pump 2: 0.1 bar, 1.5 m'],
  ['10', '20', 'Pump 101: 100 %', 'Pump 201: 100 %'],
])('%s to %s turns the label "%s" into "%s"', (searchText, replacementText, label, expected) => {
  expect(replaceInLabel(label, { searchText, replacementText }, ['P101_Run'])).toBe(expected);
});

test.each([
  ['FeedTankValve', 'FeedTank', 'DayTank', 'Day tank valve'],
  ['Pump_A', '_A', '_B', 'Pump B'],
])('the caption made from %s follows its new tag', (name, searchText, replacementText, caption) => {
  const rule = { ...defaultRule, searchText, replacementText };
  const tags = [buildBool(name), buildBool(replaceInName(name, rule))];
  const project = buildDocument({ connections: [buildConnection({ tags })] });
  const widgets = [createWidgetFromTag(tags[0], 'lamp')];
  const matches = matchTags(project, listBoundTags(project, widgets), rule);
  expect(retargetWidgets(widgets, matches, rule)[0].props.caption).toBe(caption);
});

test('suggests the numbered replacement that has a match', () => {
  const sources = listBoundTags(document, [
    buildWidget({ type: 'pump', bindings: { value: 'P101_Run' } }),
  ]);
  expect(suggestReplacements(sources)).toEqual([{ searchText: 'P101', replacementText: 'P102' }]);
});

test('a copied alarm message always names its equipment', () => {
  expect(relabelAlarmMessage('P-101 tripped', defaultRule, [])).toBe('P-102 tripped');
  expect(relabelAlarmMessage('Pump tripped', defaultRule, [], 'Backup')).toBe(
    'Backup P102: Pump tripped',
  );
});

test('copies an alarm to the matched tag once', () => {
  const alarm = alarmSchema.parse({
    id: 'old',
    tagId: 'P101_Run',
    condition: 'off',
    message: 'P101 stopped',
  });
  const copyRetargetedAlarms = (alarms) =>
    copyAlarms(
      alarms,
      new Map([['P101_Run', 'P102_Run']]),
      (text) => replaceInLabel(text, defaultRule, []),
      () => 'new',
    );
  const copies = copyRetargetedAlarms([alarm]);
  expect(copies).toEqual([{ ...alarm, id: 'new', tagId: 'P102_Run', message: 'P102 stopped' }]);
  expect(copyRetargetedAlarms([alarm, ...copies])).toEqual([]);
});
