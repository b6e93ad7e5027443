// Enters the text of a String tag. Nothing is sent before "Write".
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { useIsArmed } from '../../../hooks/useIsArmed';
import { useEntryStatus, type EntrySheetProps } from './useEntryStatus';

export function TextEntryForm({ entry, commands }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { isPending } = useEntryStatus({ entry, commands });
  // The sheet opens under the finger with Write enabled, even for an empty text.
  const isArmed = useIsArmed();
  const [text, setText] = useState(() => String(commands.getValue(entry.widget)?.value ?? ''));
  const check = commands.checkEntry(entry, text);
  const maxLength = commands.getMaxTextLength(entry);
  return (
    <>
      <TextField
        autoFocus
        isLiteral
        selectTextOnFocus
        label={t('run.entry.newText')}
        value={text}
        onChange={setText}
        help={maxLength ? t('run.entry.textLength', { length: text.length, maxLength }) : undefined}
        error={check.isAllowed ? undefined : formatMessage(check.reason)}
      />
      <Button
        label={t('run.entry.write')}
        isDisabled={!check.isAllowed || !isArmed}
        isBusy={isPending}
        onPress={() => void commands.submitEntry(entry, text)}
      />
    </>
  );
}
