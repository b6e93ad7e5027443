// The sheet in which a control's new value is entered or picked.
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { formatNumber } from '../../../domain/formatNumber';
import { useLocale } from '../../../hooks/useLocale';
import { getDataKind } from '../../../widgets/widgetDefinition';
import { convertStateValue } from '../../../widgets/onOffState';
import { KeypadForm } from './KeypadForm';
import { TextEntryForm } from './TextEntryForm';
import { useEntryStatus, type EntrySheetProps } from './useEntryStatus';

export function EntrySheet(props: EntrySheetProps): ReactElement {
  const { entry, commands } = props;
  const { title, subtitle } = useEntryStatus(props);
  const { decimalSeparator } = useLocale();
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
            label={text || formatNumber(value, undefined, decimalSeparator)}
            onPress={() => void commands.submitEntry(entry, convertStateValue(value, writeKind))}
          />
        ))}
    </Sheet>
  );
}
