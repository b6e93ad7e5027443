// The live side of an entry sheet: its heading, and whether its control can write.
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/formatNumber';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { useLocale } from '../../../hooks/useLocale';
import { useObservable } from '../../../hooks/useObservable';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import type { TagValue } from '../../../runtime/tagValue';
import { getWidgetCaption } from '../../../widgets/widgetOperations';
import type { ControlCommands, Entry } from './ControlCommands';
import { useFormatControlValue } from './useFormatControlValue';

export interface EntrySheetProps {
  entry: Entry;
  commands: ControlCommands;
}

interface EntryStatus {
  title: string;
  subtitle: string;
  /** Why nothing can be written at this moment. */
  blockText: string | undefined;
  isPending: boolean;
}

function useTagValue(session: RuntimeSession, tagId?: string | null): TagValue | undefined {
  const subscribe = useCallback(
    (listener: () => void) => (tagId ? session.subscribe(tagId, listener) : () => undefined),
    [session, tagId],
  );
  return useSyncExternalStore(subscribe, () => (tagId ? session.getValue(tagId) : undefined));
}

export function useEntryStatus({ entry, commands }: EntrySheetProps): EntryStatus {
  const { widget, tag, decimals } = entry;
  const { session } = commands;
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const formatMessage = useFormatMessage();
  const formatValue = useFormatControlValue({ ...entry, tag: commands.getValueTag(widget) ?? tag });
  const value = useTagValue(session, widget.bindings.value);
  const isPending = useObservable(session.observePendingWrite(tag.id));
  // The block reason and the text limit follow these.
  useTagValue(session, tag.id);
  useTagValue(session, widget.bindings.enable);
  useObservable(session.connections);
  useObservable(session.writeBlock);
  const blockReason = commands.getBlockReason(widget);

  const [min, max] = [entry.min, entry.max].map((limit) =>
    limit === undefined ? undefined : formatNumber(limit, undefined, decimalSeparator),
  );
  const details = [
    t('run.entry.now', {
      value: value?.quality === 'Good' ? formatValue(value.value, decimals) : '?',
    }),
    min && max && t('run.entry.range', { min, max }),
    min && !max && t('run.entry.minimum', { min }),
    !min && max && t('run.entry.maximum', { max }),
    value && value.quality !== 'Good' && !blockReason && formatMessage(value.reason),
  ];
  return {
    title: getWidgetCaption(widget, tag.name),
    subtitle: details.filter(Boolean).join(' · '),
    blockText: blockReason ? formatMessage(blockReason) : undefined,
    isPending,
  };
}
