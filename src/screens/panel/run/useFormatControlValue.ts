// Words a value as its control shows it: a state's name, On or Off, or a number with its unit.
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/formatNumber';
import { useLocale } from '../../../hooks/useLocale';
import type { DisplayValue } from '../../../runtime/tagValue';
import { getOnOffState } from '../../../widgets/onOffState';
import { getWidgetUnit } from '../../../widgets/widgetOperations';
import type { Control } from './ControlCommands';

/** Without decimals it shows every digit, as a value that is about to be written needs. */
export function useFormatControlValue({
  widget,
  tag,
}: Control): (value: DisplayValue, decimals?: number) => string {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  return (value, decimals) => {
    if (typeof value === 'string') return value === '' ? t('tags.emptyText') : `“${value}”`;
    if (widget.type === 'selector') {
      const stateText = widget.props.states.find((state) => state.value === Number(value))?.text;
      if (stateText) return stateText;
    }
    if (widget.type === 'switch') {
      const state = getOnOffState(value, widget.props);
      if (state !== 'neither') return widget.props[`${state}Text`] || t(`run.${state}`);
    }
    if (typeof value === 'boolean') return t(value ? 'run.on' : 'run.off');
    const unit = getWidgetUnit(widget, tag.unit);
    return `${formatNumber(value, decimals, decimalSeparator)} ${unit}`.trim();
  };
}
