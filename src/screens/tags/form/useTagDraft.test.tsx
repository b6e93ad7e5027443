import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { buildConnection, buildTag } from '../../../../test/documentBuilders';
import { createI18n } from '../../../locales/createI18n';
import { useTagDraft } from './useTagDraft';

const tag = buildTag({ dataType: 'Float32' });
const connection = buildConnection({ tags: [tag] });
const i18n = createI18n();

function renderDraft(initialTag = tag) {
  return renderHook((baseTag) => useTagDraft(baseTag, connection), {
    initialProps: initialTag,
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
}

test('a scale that was stored while the form was open is not overwritten', () => {
  const { result, rerender } = renderDraft();
  act(() => result.current.update({ unit: 'bar' }));
  rerender({ ...tag, scaleMul: 0.1 });
  expect(result.current.values).toMatchObject({ unit: 'bar', scaleMul: 0.1 });
});

test('an address that implies a data type sets it', () => {
  const { result } = renderDraft();
  act(() => result.current.update({ address: 'coil:1' }));
  expect(result.current.values.dataType).toBe('Bool');
});

test('an address that allows the stored data type again restores it', () => {
  const { result } = renderDraft();
  act(() => result.current.update({ address: 'coil:1' }));
  act(() => result.current.update({ address: 'hr:1' }));
  expect(result.current.values.dataType).toBe('Float32');
});

test('an address that is typed back keeps the namespace and access from the device', () => {
  const deviceFacts = { namespaceUri: 'urn:plant', isReadOnlyOnDevice: true };
  const { result } = renderDraft({ ...tag, ...deviceFacts });
  act(() => result.current.update({ address: `${tag.address}1` }));
  act(() => result.current.update({ address: tag.address }));
  expect(result.current.values).toMatchObject(deviceFacts);
});
