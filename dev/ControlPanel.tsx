// A handle at the left edge that opens the controls of the stand-ins.
import { useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../src/components/AppText';
import { Card } from '../src/components/Card';
import { ChipRow } from '../src/components/ChipRow';
import { SwitchField } from '../src/components/fields/SwitchField';
import { Icon } from '../src/components/Icon';
import { Touchable } from '../src/components/Touchable';
import type { MutableObservable } from '../src/domain/observable';
import { useObservable } from '../src/hooks/useObservable';
import type { DevelopmentControls } from './developmentEnvironment';
import { FAKE_ACCOUNTS, FAKE_BEHAVIORS } from './FakeBilling';

export function ControlPanel({ controls }: { controls: DevelopmentControls }): ReactElement {
  const { billing, isOnline, isActive } = controls;
  const [isOpen, setIsOpen] = useState(false);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const { account, behavior } = useObservable(billing.state);

  const renderSwitch = (label: string, observable?: MutableObservable<boolean>) =>
    observable && (
      <SwitchField
        label={label}
        value={observable.get()}
        onChange={(value) => {
          observable.set(value);
          rerender();
        }}
      />
    );

  return (
    <View style={styles.container}>
      {isOpen && (
        <Card isPadded style={styles.card}>
          <AppText variant="label">Store account (read at start and on resume)</AppText>
          <ChipRow
            options={FAKE_ACCOUNTS.map((value) => ({ value, label: value }))}
            value={account}
            onChange={(value) => billing.update({ account: value })}
          />
          <AppText variant="label">Store behavior</AppText>
          <ChipRow
            options={FAKE_BEHAVIORS.map((value) => ({ value, label: value }))}
            value={behavior}
            onChange={(value) => billing.update({ behavior: value })}
          />
          {renderSwitch('Network', isOnline)}
          {renderSwitch('In the foreground', isActive)}
        </Card>
      )}
      <Touchable
        label="Development controls"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Icon name="code" size={14} color="onAccent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    top: '40%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  card: { width: 340, boxShadow: '0 4px 24px rgba(0, 0, 0, 0.3)' },
  handle: {
    height: 44,
    justifyContent: 'center',
    backgroundColor: '#f59e0bcc',
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
  },
});
