// The sheets that controls open.
import type { ReactElement } from 'react';
import { useObservable } from '../../../hooks/useObservable';
import { ConfirmWriteSheet } from './ConfirmWriteSheet';
import type { ControlCommands } from './ControlCommands';
import { EntrySheet } from './EntrySheet';

export function ControlSheets({ commands }: { commands: ControlCommands }): ReactElement {
  const entry = useObservable(commands.entry);
  const confirmation = useObservable(commands.confirmation);
  return (
    <>
      {entry && <EntrySheet key={entry.widget.id} entry={entry} commands={commands} />}
      {confirmation && <ConfirmWriteSheet confirmation={confirmation} />}
    </>
  );
}
