// Buttons side by side in equal columns. If one label wraps, they all grow to its height.
import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ButtonProps } from './Button';
import { Row } from './Row';

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row>
      {Children.toArray(children)
        .filter(isValidElement<ButtonProps>)
        .map((button) => cloneElement(button, { style: [styles.button, button.props.style] }))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
