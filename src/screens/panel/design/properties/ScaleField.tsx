// The scale of the widget's tag. It is saved in one go, because it changes what writes send.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { NumberField } from '../../../../components/fields/NumberField';
import { PickerField } from '../../../../components/fields/PickerField';
import { Row } from '../../../../components/Row';
import { Sheet } from '../../../../components/Sheet';
import type { TagEntry } from '../../../../domain/documentQueries';
import type { MessageKey } from '../../../../domain/message';
import { tagSchema, type Tag } from '../../../../domain/tag';
import { useFormatMessage } from '../../../../hooks/useFormatMessage';
import { useLocale } from '../../../../hooks/useLocale';
import { formatPreviewNumber } from '../../../tags/formatPreviewNumber';
import { TwoPointScaleSheet } from '../../../tags/TwoPointScaleSheet';
import { ItemForm } from './ItemForm';
import { useUpdateTag } from './useUpdateTag';

const scaleSchema = tagSchema.pick({ scaleMul: true, scaleOff: true });

export function ScaleField({
  projectId,
  entry,
}: {
  projectId: string;
  entry: TagEntry;
}): ReactElement {
  const { name, unit, scaleMul, scaleOff } = entry.tag;
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const formatMessage = useFormatMessage();
  const updateTag = useUpdateTag(projectId);
  const [isOpen, setIsOpen] = useState(false);
  const [isTwoPointOpen, setIsTwoPointOpen] = useState(false);

  const terms = [
    scaleMul !== 1 && `× ${formatPreviewNumber(scaleMul, decimalSeparator)}`,
    scaleOff !== 0 &&
      `${scaleOff < 0 ? '−' : '+'} ${formatPreviewNumber(Math.abs(scaleOff), decimalSeparator)}`,
  ];

  function saveScale(scale: Pick<Tag, 'scaleMul' | 'scaleOff'>): string | null {
    const { error } = scaleSchema.safeParse(scale);
    if (error) return formatMessage({ key: error.issues[0]?.message as MessageKey });
    updateTag(entry, scale);
    setIsOpen(false);
    return null;
  }

  return (
    <>
      <PickerField
        label={t('designer.scale.label')}
        valueText={terms.filter(Boolean).join(' ') || t('designer.scale.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          isForm
          title={t('designer.scale.title', { name })}
          subtitle={t('designer.scale.text')}
          onClose={() => setIsOpen(false)}
        >
          <ItemForm
            initialItem={{ scaleMul, scaleOff }}
            onSave={saveScale}
            renderFields={(scale, updateScale) => (
              <>
                <Row>
                  {(['scaleMul', 'scaleOff'] as const).map((field) => (
                    <NumberField
                      key={field}
                      label={t(`tags.form.${field}`)}
                      value={scale[field]}
                      onChange={(value) => updateScale({ [field]: value })}
                    />
                  ))}
                </Row>
                <Button
                  variant="plain"
                  icon="straighten"
                  label={t('tags.twoPoint.title')}
                  onPress={() => setIsTwoPointOpen(true)}
                />
                {isTwoPointOpen && (
                  <TwoPointScaleSheet
                    unit={unit}
                    onApply={updateScale}
                    onClose={() => setIsTwoPointOpen(false)}
                  />
                )}
              </>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
