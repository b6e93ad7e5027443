// The button in the Tags top bar that imports tags from a file or exports them as CSV.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import type { Connection } from '../../domain/connection';
import { useAppServices } from '../../hooks/useAppServices';
import { formatTagCsv } from '../../services/tag-import/tagdeckCsv';

interface TagFileMenuProps {
  projectId: string;
  connection: Connection;
}

export function TagFileMenu({ projectId, connection }: TagFileMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileExchange, feedback } = useAppServices();
  const [isOpen, setIsOpen] = useState(false);
  const hasTags = connection.tags.length > 0;
  const openImport = (): void =>
    navigation.navigate('ImportTags', { projectId, connectionId: connection.id });

  function exportTags(): void {
    const fileName = `${connection.name.replace(/[\\/:*?"<>|#%]/g, '_')} tags.csv`;
    const bytes = new TextEncoder().encode(formatTagCsv(connection));
    fileExchange.shareFile(fileName, bytes, 'text/csv').catch(feedback.showError);
  }

  return (
    <>
      <IconButton
        isOnTopBar
        icon="upload-file"
        label={t(hasTags ? 'tagImport.menu' : 'tagImport.title')}
        onPress={hasTags ? () => setIsOpen(true) : openImport}
      />
      {isOpen && (
        <MenuSheet
          title={t('tagImport.menu')}
          subtitle={connection.name}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: 'upload-file',
              title: t('tagImport.title'),
              subtitle: t('tagImport.menuImportHelp'),
              onPress: openImport,
            },
            {
              icon: 'ios-share',
              title: t('tagImport.exportCsv'),
              subtitle: t('tagImport.exportHelp'),
              onPress: exportTags,
            },
          ]}
        />
      )}
    </>
  );
}
