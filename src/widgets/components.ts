// The registry of widget components.
import { BarGauge } from './barGauge/BarGauge';
import { PushButton } from './button/PushButton';
import type { WidgetType } from './definitions';
import { DialGauge } from './dialGauge/DialGauge';
import { InputField } from './drawing/InputField';
import { Fan } from './fan/Fan';
import { Picture } from './image/Picture';
import { Label } from './label/Label';
import { Lamp } from './lamp/Lamp';
import { Motor } from './motor/Motor';
import { NavigationButton } from './navigationButton/NavigationButton';
import { NumericDisplay } from './numericDisplay/NumericDisplay';
import { Pipe } from './pipe/Pipe';
import { Pump } from './pump/Pump';
import { Rectangle } from './rectangle/Rectangle';
import { Selector } from './selector/Selector';
import { Slider } from './slider/Slider';
import { StateText } from './stateText/StateText';
import { Switch } from './switch/Switch';
import { Tank } from './tank/Tank';
import { TextDisplay } from './textDisplay/TextDisplay';
import { Trend } from './trend/Trend';
import { Valve } from './valve/Valve';
import type { ComponentEntry } from './widgetComponent';

const entries: { [Type in WidgetType]: ComponentEntry<Type> } = {
  label: { Component: Label, frame: 'none', role: 'note' },
  numericDisplay: { Component: NumericDisplay, frame: 'card', role: 'img' },
  numericInput: { Component: InputField, frame: 'card', role: 'button' },
  button: { Component: PushButton, frame: 'button', role: 'button' },
  switch: { Component: Switch, frame: 'card', role: 'switch' },
  lamp: { Component: Lamp, frame: 'card', role: 'img' },
  barGauge: { Component: BarGauge, frame: 'card', role: 'img' },
  dialGauge: { Component: DialGauge, frame: 'wideCard', role: 'img' },
  trend: { Component: Trend, frame: 'chart', role: 'button' },
  image: { Component: Picture, frame: 'none', role: 'img' },
  rectangle: { Component: Rectangle, frame: 'none', role: 'img' },
  navigationButton: { Component: NavigationButton, frame: 'button', role: 'button' },
  slider: { Component: Slider, frame: 'wideCard', role: 'slider', captionFraction: 0.64 },
  selector: { Component: Selector, frame: 'wideCard', role: 'radiogroup', captionFraction: 0.7 },
  stateText: { Component: StateText, frame: 'card', role: 'img' },
  textDisplay: { Component: TextDisplay, frame: 'card', role: 'img' },
  textInput: { Component: InputField, frame: 'card', role: 'button' },
  tank: { Component: Tank, frame: 'symbol', role: 'img' },
  pump: { Component: Pump, frame: 'symbol', role: 'img' },
  motor: { Component: Motor, frame: 'symbol', role: 'img' },
  fan: { Component: Fan, frame: 'symbol', role: 'img' },
  valve: { Component: Valve, frame: 'symbol', role: 'img' },
  pipe: { Component: Pipe, frame: 'none', role: 'img' },
};

export function getComponentEntry<Type extends WidgetType>(type: Type): ComponentEntry<Type> {
  return entries[type];
}
