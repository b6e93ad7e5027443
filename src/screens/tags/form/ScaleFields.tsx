// The unit and scale of a numeric tag.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { NumberField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { TwoPointScaleSheet } from '../TwoPointScaleSheet';
import type { TagDraft } from './useTagDraft';

export function ScaleFields({ draft }: { draft: TagDraft }): ReactElement {
  const { t } = useTranslation();
  const { values, update, getError } = draft;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row>
        {(['scaleMul', 'scaleOff'] as const).map((field) => (
          <NumberField
            key={field}
            label={t(`tags.form.${field}`)}
            error={getError(field)}
            value={values[field]}
            onChange={(value) => update({ [field]: value })}
          />
        ))}
        <TextField
          isLiteral
          label={t('tags.form.unit')}
          error={getError('unit')}
          value={values.unit}
          onChange={(unit) => update({ unit })}
        />
      </Row>
      <Button
        variant="plain"
        icon="straighten"
        label={t('tags.twoPoint.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.twoPoint}
      />
      {isSheetOpen && (
        <TwoPointScaleSheet
          unit={values.unit}
          onApply={update}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  twoPoint: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -spacing.md },
});
