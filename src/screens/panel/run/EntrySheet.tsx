// The sheet in which a control's new value is entered or picked.
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { getDataKind } from '../../../widgets/widgetDefinition';
import { convertWriteValue } from '../../../widgets/onOffState';
import { KeypadForm } from './KeypadForm';
import { TextEntryForm } from './TextEntryForm';
import { useEntryStatus, type EntrySheetProps } from './useEntryStatus';

export function EntrySheet(props: EntrySheetProps): ReactElement {
  const { entry, commands } = props;
  const { title, subtitle } = useEntryStatus(props);
  const writeKind = getDataKind(entry.tag.dataType);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={() => commands.entry.set(null)}>
      {entry.kind === 'number' && <KeypadForm {...props} />}
      {entry.kind === 'text' && <TextEntryForm {...props} />}
      {entry.widget.type === 'selector' &&
        entry.widget.props.states.map(({ value, text }) => (
          <Button
            key={value}
            variant="secondary"
            label={text || String(value)}
            onPress={() => void commands.submitEntry(entry, convertWriteValue(value, writeKind))}
          />
        ))}
    </Sheet>
  );
}
