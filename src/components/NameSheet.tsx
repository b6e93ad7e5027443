// Asks for the name of something new or renamed.
import type { ReactElement } from 'react';
import { NameForm, type NameFormProps } from './NameForm';
import { Sheet } from './Sheet';

export function NameSheet({
  title,
  onClose,
  ...formProps
}: NameFormProps & { title: string; onClose(): void }): ReactElement {
  return (
    <Sheet isForm title={title} onClose={onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}
