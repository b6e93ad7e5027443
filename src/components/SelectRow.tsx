// A settings row that shows its value and opens a sheet of options.
import { useState, type ReactElement } from 'react';
import { OptionSheet } from './fields/OptionSheet';
import type { SegmentedControlProps } from './fields/SegmentedControl';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export function SelectRow<Value>({
  icon,
  help,
  ...optionProps
}: SegmentedControlProps<Value> & { icon?: IconName; help?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={optionProps.label}
        subtitle={help}
        value={optionProps.options.find((option) => option.value === optionProps.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...optionProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
