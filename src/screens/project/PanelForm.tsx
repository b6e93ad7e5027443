// The name, size and background of a panel, inside a sheet.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ColorField } from '../../components/fields/ColorField';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormTextField } from '../../components/fields/FormTextField';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { resizePanel } from '../../domain/documentEdits';
import {
  DARK_PANEL_BACKGROUND,
  LIGHT_PANEL_BACKGROUND,
  panelSchema,
  type Panel,
} from '../../domain/panel';
import { useScreenPanelSize } from '../../hooks/useScreenPanelSize';

const formSchema = panelSchema.pick({ name: true, width: true, height: true, background: true });

interface PanelFormProps {
  panel: Panel;
  submitLabel: string;
  onSubmit(panel: Panel): void;
}

export function PanelForm({ panel, submitLabel, onSubmit }: PanelFormProps): ReactElement {
  const { t } = useTranslation();
  const screenSize = useScreenPanelSize();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: formSchema.parse(panel),
  });
  const [width, height, background] = useWatch({
    control: form.control,
    name: ['width', 'height', 'background'],
  });
  const isCutting = panel.widgets.some(({ x, y, w, h }) => x + w > width || y + h > height);

  function setSize(size: Pick<Panel, 'width' | 'height'>): void {
    form.setValue('width', size.width, { shouldValidate: true });
    form.setValue('height', size.height, { shouldValidate: true });
  }
  const setBackground = (color = LIGHT_PANEL_BACKGROUND): void =>
    form.setValue('background', color);
  const submit = form.handleSubmit((values) =>
    onSubmit({ ...resizePanel(panel, values.width, values.height), ...values }),
  );

  return (
    <FormProvider {...form}>
      <FormTextField name="name" label={t('app.nameLabel')} selectTextOnFocus />
      <Row>
        <FormNumberField name="width" label={t('panels.width')} suffix="px" isNaturalNumber />
        <FormNumberField name="height" label={t('panels.height')} suffix="px" isNaturalNumber />
      </Row>
      <View style={styles.sizeActions}>
        <Button
          variant="plain"
          icon="smartphone"
          label={t('panels.thisScreen')}
          onPress={() => setSize(screenSize)}
        />
        <Button
          variant="plain"
          icon="screen-rotation"
          label={t('panels.rotate')}
          onPress={() => setSize({ width: height, height: width })}
        />
      </View>
      {isCutting && <Notice tone="warning" text={t('panels.shrinkNote')} />}
      <Row>
        <SegmentedField<string>
          label={t('panels.background')}
          options={[
            { value: LIGHT_PANEL_BACKGROUND, label: t('settings.themes.light') },
            { value: DARK_PANEL_BACKGROUND, label: t('settings.themes.dark') },
          ]}
          value={background}
          onChange={setBackground}
        />
        <ColorField label={t('panels.color')} value={background} onChange={setBackground} />
      </Row>
      <Button label={submitLabel} onPress={submit} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  sizeActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
