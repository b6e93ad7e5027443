// Works out a tag's multiplier and offset from two known points.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { TwoPointScaleForm, type TwoPointScaleFormProps } from './TwoPointScaleForm';

export function TwoPointScaleSheet({
  unit,
  onApply,
  onClose,
}: TwoPointScaleFormProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isForm
      title={t('tags.twoPoint.title')}
      subtitle={t('tags.twoPoint.subtitle')}
      onClose={onClose}
    >
      <TwoPointScaleForm
        unit={unit}
        onApply={(scale) => {
          onClose();
          onApply(scale);
        }}
      />
    </Sheet>
  );
}
