// The ways to add a tag to one connection.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuSheet';
import { MAX_TAGS_PER_CONNECTION, type Connection } from '../../domain/connection';
import { getProtocolDefinition } from '../../drivers/registry';
import { useAppServices } from '../../hooks/useAppServices';

/** The likeliest way first. */
export function useAddTagActions(projectId: string, connection: Connection): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feedback } = useAppServices();

  function open(routeName: 'TagForm' | 'BrowseTags'): void {
    if (connection.tags.length < MAX_TAGS_PER_CONNECTION) {
      // Pushed, because navigating from one tag's form to another's would reuse the open form.
      navigation.dispatch(StackActions.push(routeName, { projectId, connectionId: connection.id }));
    } else {
      feedback.showToast(t('tags.limitReached', { limit: MAX_TAGS_PER_CONNECTION }), 'warning');
    }
  }

  if (!getProtocolDefinition(connection.protocol).isBrowsable) {
    return [{ icon: 'add', title: t('tags.add'), onPress: () => open('TagForm') }];
  }
  return [
    { icon: 'account-tree', title: t('tags.browse.action'), onPress: () => open('BrowseTags') },
    { icon: 'keyboard', title: t('tags.typeAddress'), onPress: () => open('TagForm') },
  ];
}
