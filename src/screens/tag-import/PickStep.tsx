// The first step: which files this connection takes, and how to export them.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSection } from '../../components/CardSection';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import type { Protocol } from '../../domain/connection';
import type { FormatId } from '../../services/tag-import/importSource';
import { MAX_FILE_MEGABYTES } from '../../services/tag-import/openFiles';
import { spacing } from '../../theme/tokens';

const VENDOR_FORMATS: Record<Protocol, FormatId[]> = {
  S7: ['tiaPlcTags', 'tiaSource', 'tiaHmiTags', 'step7Symbols', 'kepware'],
  Logix: ['l5x', 'logixCsv', 'kepware'],
  ModbusTcp: ['kepware'],
  Pccc: ['kepware'],
  OpcUa: [],
  Simulated: [],
};

const FORMAT_ICONS: Partial<Record<FormatId, IconName>> = {
  tiaSource: 'account-tree',
  l5x: 'account-tree',
  table: 'table-chart',
  tagdeck: 'sync-alt',
};

interface PickStepProps {
  protocol: Protocol;
  refusal?: string;
  progressBar: ReactNode;
  onPick(): void;
}

export function PickStep({ protocol, refusal, progressBar, onPick }: PickStepProps): ReactElement {
  const { t } = useTranslation();
  const formats: FormatId[] = [...VENDOR_FORMATS[protocol], 'table', 'tagdeck'];
  const label = t(refusal ? 'tagImport.pick.other' : 'tagImport.pick.action');
  return (
    <ScrollBody
      footer={progressBar || <Button icon="upload-file" label={label} onPress={onPick} />}
    >
      {refusal ? (
        <Notice
          tone="danger"
          icon="error-outline"
          title={t('tagImport.pick.refused')}
          text={refusal}
        />
      ) : (
        <View style={styles.introduction}>
          <IconTile name="upload-file" />
          <View style={styles.texts}>
            <AppText role="heading" variant="sheetTitle">
              {t('tagImport.pick.heading')}
            </AppText>
            <AppText color="secondaryText">{t('tagImport.pick.text')}</AppText>
          </View>
        </View>
      )}
      <CardSection
        title={t('tagImport.pick.formats')}
        footnote={t('tagImport.pick.footnote', { limit: MAX_FILE_MEGABYTES })}
      >
        {formats.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format] ?? 'description'}
            title={t(`tagImport.formats.${format}`)}
            subtitle={t(`tagImport.formatHelp.${format}`)}
          />
        ))}
      </CardSection>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
