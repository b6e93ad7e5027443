// The app's settings, in grouped cards.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { CardSection } from '../../components/CardSection';
import { SwitchField } from '../../components/fields/SwitchField';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SelectRow } from '../../components/SelectRow';
import { TopBar } from '../../components/TopBar';
import { useAppServices } from '../../hooks/useAppServices';
import { useTier } from '../../hooks/useTierGuard';
import { LANGUAGE_CODES, LANGUAGES } from '../../locales/languages';
import { AccountRow } from '../account/AccountRow';
import { TrendHistorySettings } from '../trends/TrendHistorySettings';

const POLL_INTERVALS_MS = [100, 250, 500, 1000, 2000, 5000, 10_000];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion, entitlements, settings } = useAppServices();
  const navigation = useNavigation();
  const values = useStore(settings.store);
  const tier = useTier();
  const systemOption = { value: 'system' as const, label: t('settings.systemDefault') };

  return (
    <Screen topBar={<TopBar title={t('app.tabs.Settings')} />}>
      <ScrollBody>
        <CardSection>
          <ListRow
            hasChevron
            icon="workspace-premium"
            title={t('settings.plan')}
            value={t(`billing.tiers.${tier}`)}
            onPress={() => entitlements.openUpgrade(null)}
          />
          <AccountRow />
        </CardSection>

        <CardSection title={t('settings.sections.appearance')}>
          <SelectRow
            icon="language"
            label={t('settings.language')}
            options={[
              systemOption,
              ...LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name })),
            ]}
            value={values.language}
            onChange={(language) => settings.update({ language })}
          />
          <SelectRow
            icon="contrast"
            label={t('settings.theme')}
            options={[
              systemOption,
              { value: 'light' as const, label: t('settings.themes.light') },
              { value: 'dark' as const, label: t('settings.themes.dark') },
            ]}
            value={values.theme}
            onChange={(theme) => settings.update({ theme })}
          />
        </CardSection>

        <CardSection title={t('settings.sections.runtime')}>
          <SwitchField
            isInCard
            icon="light-mode"
            label={t('settings.keepAwake')}
            help={t('settings.keepAwakeHelp')}
            value={values.isKeepAwakeEnabled}
            onChange={(isKeepAwakeEnabled) => settings.update({ isKeepAwakeEnabled })}
          />
          <SelectRow
            icon="timer"
            label={t('settings.defaultPoll')}
            help={t('settings.defaultPollHelp')}
            options={POLL_INTERVALS_MS.map((value) => ({
              value,
              label: t('settings.milliseconds', { value }),
            }))}
            value={values.defaultPollMs}
            onChange={(defaultPollMs) => settings.update({ defaultPollMs })}
          />
          <ListRow
            hasChevron
            icon="verified-user"
            title={t('certificates.title')}
            subtitle={t('certificates.settingsHelp')}
            onPress={() => navigation.navigate('Certificates')}
          />
          {Platform.OS === 'android' && (
            <SwitchField
              isInCard
              icon="wifi"
              label={t('settings.wifiOnly')}
              help={t('settings.wifiOnlyHelp')}
              value={values.isWifiOnly}
              onChange={(isWifiOnly) => settings.update({ isWifiOnly })}
            />
          )}
        </CardSection>

        <TrendHistorySettings />

        <CardSection title={t('settings.sections.about')} footnote={t('settings.safety')}>
          <ListRow icon="info" title={t('settings.version')} value={appVersion} />
        </CardSection>
      </ScrollBody>
    </Screen>
  );
}
