// The content of a TwoPointScaleSheet.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { Row } from '../../components/Row';
import type { Scale } from '../../domain/scaling';
import { calculateTwoPointScale, twoPointsSchema } from '../../domain/twoPointScale';

// The range of a Siemens analog input, as a percentage.
const DEFAULT_POINTS = { rawLow: 0, rawHigh: 27_648, displayedLow: 0, displayedHigh: 100 };

export interface TwoPointScaleFormProps {
  unit?: string;
  onApply(scale: Scale): void;
}

export function TwoPointScaleForm({ unit, onApply }: TwoPointScaleFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(twoPointsSchema), defaultValues: DEFAULT_POINTS });
  return (
    <FormProvider {...form}>
      <Row>
        <FormNumberField name="rawLow" label={t('tags.twoPoint.rawLow')} />
        <FormNumberField name="rawHigh" label={t('tags.twoPoint.rawHigh')} />
      </Row>
      <Row>
        <FormNumberField
          name="displayedLow"
          label={t('tags.twoPoint.displayedLow')}
          suffix={unit}
        />
        <FormNumberField
          name="displayedHigh"
          label={t('tags.twoPoint.displayedHigh')}
          suffix={unit}
        />
      </Row>
      <Button
        label={t('tags.twoPoint.apply')}
        onPress={form.handleSubmit((points) => onApply(calculateTwoPointScale(points)))}
      />
    </FormProvider>
  );
}
