// The panels of the running project, also those that no button leads to, and Runtime's options.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../../components/CardSection';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { OperatorOptions } from '../../lock/OperatorOptions';
import type { PanelModeContext } from '../panelMode';

interface RunMenuProps extends Pick<PanelModeContext, 'document' | 'panel' | 'openPanel'> {
  onOpenSimulation?(): void;
  onLock(): void;
  onClose(): void;
}

export function RunMenu(props: RunMenuProps): ReactElement {
  const { document, panel, openPanel, onOpenSimulation, onLock, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={document.project.name} onClose={onClose}>
      {document.panels.length > 1 && (
        <CardSection title={t('run.panels')}>
          {document.panels.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              selection={{ kind: 'radio', isSelected: id === panel.id }}
              onPress={() => {
                onClose();
                openPanel(id);
              }}
            />
          ))}
        </CardSection>
      )}
      <OperatorOptions
        projectId={document.project.id}
        onOpenSimulation={onOpenSimulation}
        onLock={onLock}
      />
    </Sheet>
  );
}
