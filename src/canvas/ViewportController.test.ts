import { createObservable } from '../domain/observable';
import { INITIAL_VIEWPORT, ViewportController } from './ViewportController';

function createController() {
  const controller = new ViewportController(createObservable(INITIAL_VIEWPORT));
  controller.setPanelSize({ w: 800, h: 800 });
  controller.setCanvasFrame({ x: 0, y: 0, w: 400, h: 700 }, false);
  return controller;
}

test('the first layout fits the panel', () => {
  expect(createController().viewport.get()).toEqual({ x: 0, y: 0, zoom: 0.5 });
});

test('a toolbar that shrinks the canvas leaves the viewport alone', () => {
  const controller = createController();
  const viewport = controller.viewport.get();
  controller.setCanvasFrame({ x: 0, y: 0, w: 400, h: 300 }, false);
  expect(controller.viewport.get()).toBe(viewport);
});

test('a rotation fits a fitted panel again', () => {
  const controller = createController();
  controller.setCanvasFrame({ x: 0, y: 0, w: 700, h: 200 }, true);
  expect(controller.viewport.get()).toEqual({ x: 250, y: 0, zoom: 0.25 });
});

test('a rotation keeps the zoom and the center of a panel that the user has moved', () => {
  const controller = createController();
  controller.setViewport({ x: -600, y: -450, zoom: 2 });
  controller.setCanvasFrame({ x: 0, y: 0, w: 700, h: 400 }, true);
  expect(controller.viewport.get()).toEqual({ x: -450, y: -600, zoom: 2 });
});

test('a programmatic pan also moves the live viewport', () => {
  const controller = createController();
  controller.panBy(20, 30);
  expect(controller.liveViewport.get()).toEqual({ x: 20, y: 30, zoom: 0.5 });
});

test('a pane at the left leaves the panel where it is on the screen', () => {
  const controller = createController();
  controller.setCanvasFrame({ x: 100, y: 0, w: 300, h: 700 }, false);
  expect(controller.viewport.get()).toEqual({ x: -100, y: 0, zoom: 0.5 });
});
