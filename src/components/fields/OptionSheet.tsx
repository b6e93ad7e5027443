// A sheet in which one option is chosen.
import type { ReactElement } from 'react';
import { Badge } from '../Badge';
import { MenuSheet } from '../MenuSheet';
import type { SegmentedControlProps } from './SegmentedControl';

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SegmentedControlProps<Value> & { onClose(): void }): ReactElement {
  const items = options.map((option) => ({
    title: option.label,
    subtitle: option.description,
    trailing: option.badge && <Badge tone="warning" label={option.badge} />,
    selection: { kind: 'radio' as const, isSelected: option.value === value },
    onPress: () => onChange(option.value),
  }));
  return <MenuSheet title={label} items={items} onClose={onClose} />;
}
