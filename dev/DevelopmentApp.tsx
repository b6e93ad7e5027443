// The app, with the controls of its stand-ins on top.
import { use, type ReactElement } from 'react';
import { App } from '../src/App';
import { ControlPanel } from './ControlPanel';
import type { DevelopmentEnvironment } from './developmentEnvironment';

export function DevelopmentApp(props: {
  environment: Promise<DevelopmentEnvironment>;
}): ReactElement {
  const { dependencies, controls, isControlHandleHidden } = use(props.environment);
  return (
    <>
      <App dependencies={dependencies} />
      {!isControlHandleHidden && <ControlPanel controls={controls} />}
    </>
  );
}
