// Opens any panel of the running project, also one that no navigation button leads to.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/fields/OptionSheet';
import { IconButton } from '../../../components/IconButton';
import type { Panel } from '../../../domain/panel';

interface PanelMenuButtonProps {
  panels: readonly Panel[];
  openPanelId: string;
  onSelect(panelId: string): void;
}

export function PanelMenuButton(props: PanelMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        isOnTopBar
        icon="dashboard"
        label={t('run.panels')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={t('run.panels')}
          options={props.panels.map(({ id, name }) => ({ value: id, label: name }))}
          value={props.openPanelId}
          onChange={props.onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
