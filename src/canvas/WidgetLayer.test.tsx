import { act, render, screen } from '@testing-library/react-native';
import { buildPanel, buildWidget } from '../../test/documentBuilders';
import { createObservable } from '../domain/observable';
import { WidgetLayer } from './WidgetLayer';

test('a widget that is off screen shows once a drag brings it on screen', () => {
  const widget = buildWidget({ x: 2000, props: { text: 'Boiler' } });
  const previewRects = createObservable(new Map());
  render(
    <WidgetLayer
      panel={buildPanel({ width: 4096, widgets: [widget] })}
      viewport={{ x: 0, y: 0, zoom: 1 }}
      screenRect={{ x: 0, y: 0, w: 390, h: 800 }}
      hasGrid={false}
      previewRects={previewRects}
      dataSource={createObservable({ translate: (key) => key })}
    />,
  );
  expect(screen.queryByText('Boiler')).toBeNull();
  act(() => previewRects.set(new Map([[widget.id, { ...widget, x: 100 }]])));
  expect(screen.getByLabelText('Boiler')).toHaveStyle({ left: 100 });
});
