// The host and port of the connection form.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormTextField } from '../../components/fields/FormTextField';
import { spacing } from '../../theme/tokens';

export function EndpointFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.host}>
        <FormTextField
          isLiteral
          name="host"
          label={t('connections.host')}
          placeholder={t('connections.hostPlaceholder')}
          keyboardType="url"
        />
      </View>
      <View style={styles.port}>
        <FormNumberField name="port" label={t('connections.port')} isNaturalNumber />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  host: { flex: 5 },
  port: { flex: 2 },
});
