// Stays under every screen for as long as a project cannot be saved.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppServices } from '../hooks/useAppServices';
import { useTheme } from '../theme/useTheme';
import { Notice } from './Notice';

export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  const hasFailed = useStore(useAppServices().projects.store, (state) =>
    Object.values(state.saveStates).includes('Failed'),
  );
  if (!hasFailed) return null;
  return (
    <View style={{ paddingBottom: bottom, backgroundColor: colors.dangerSoft }}>
      <Notice tone="danger" icon="error" text={t('app.saveFailed')} />
    </View>
  );
}
