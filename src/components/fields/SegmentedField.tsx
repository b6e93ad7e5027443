// A labelled segmented control.
import type { ReactElement } from 'react';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

export function SegmentedField<Value extends string | number>({
  help,
  error,
  ...controlProps
}: FieldProps & SegmentedControlProps<Value>): ReactElement {
  return (
    <FieldFrame label={controlProps.label} help={help} error={error}>
      <SegmentedControl {...controlProps} />
    </FieldFrame>
  );
}
