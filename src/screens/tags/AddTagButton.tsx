// Adds a tag from inside a tag picker.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MenuSheet } from '../../components/MenuSheet';
import type { Connection } from '../../domain/connection';
import { useAddTagActions } from './useAddTagActions';

interface AddTagButtonProps {
  projectId: string;
  connection: Connection;
}

export function AddTagButton({ projectId, connection }: AddTagButtonProps): ReactElement {
  const { t } = useTranslation();
  const actions = useAddTagActions(projectId, connection);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="add"
        label={t('actions.add')}
        accessibilityLabel={t('tags.add')}
        onPress={() => (actions.length > 1 ? setIsMenuOpen(true) : actions[0]?.onPress())}
      />
      {isMenuOpen && (
        <MenuSheet title={t('tags.add')} items={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
