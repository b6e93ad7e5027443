// The panels of a project.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { createUniqueName } from '../../domain/createUniqueName';
import { upsertPanel } from '../../domain/documentEdits';
import { findPanel, findStartPanel } from '../../domain/documentQueries';
import type { Panel } from '../../domain/panel';
import { useAppServices } from '../../hooks/useAppServices';
import { useBlankPanel } from '../../hooks/useBlankPanel';
import { useEditProject } from '../../hooks/useEditProject';
import { useTierGuard } from '../../hooks/useTierGuard';
import { GetStartedCard } from './GetStartedCard';
import { PanelCard } from './PanelCard';
import { PanelForm } from './PanelForm';
import { PanelMenu } from './PanelMenu';
import { ProjectTopBar, type SectionProps } from './ProjectTopBar';

const MIN_CARD_WIDTHS = { phone: 138, tablet: 200 };
const MIN_TABLET_SIDE = 600;
const THUMBNAIL_ASPECT_RATIO = 1.1;

export function PanelsSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const isTablet = Math.min(window.width, window.height) >= MIN_TABLET_SIDE;
  const navigation = useNavigation();
  const { usage } = useAppServices().acceptance;
  const projectId = document.project.id;
  const editProject = useEditProject(projectId);
  const requestAccess = useTierGuard();
  const createBlankPanel = useBlankPanel();
  const [menuPanelId, setMenuPanelId] = useState<string | null>(null);
  const [formPanel, setFormPanel] = useState<Panel | null>(null);
  const menuPanel = findPanel(document, menuPanelId);
  const storedPanel = findPanel(document, formPanel?.id ?? null);
  // A revision waits for the form, whose older size would squeeze the widgets that it brings.
  useEffect(
    () => (formPanel ? usage.acquire(projectId) : undefined),
    [formPanel, projectId, usage],
  );

  async function startNewPanel(): Promise<void> {
    if (!(await requestAccess({ kind: 'createPanels', document }))) return;
    const usedNames = document.panels.map(({ name }) => name);
    setFormPanel(createBlankPanel(createUniqueName(t('panels.defaultName'), usedNames)));
  }

  const subtitle = t('panels.count', { count: document.panels.length });
  return (
    <Screen topBar={<ProjectTopBar document={document} subtitle={subtitle} />}>
      {document.panels.length === 0 ? (
        <EmptyState
          illustration="panel"
          title={t('panels.empty.title')}
          text={t('panels.empty.text')}
        >
          <Button label={t('panels.add')} onPress={startNewPanel} />
        </EmptyState>
      ) : (
        <>
          <CardGrid
            items={document.panels}
            getKey={({ id }) => id}
            minCardWidth={MIN_CARD_WIDTHS[isTablet ? 'tablet' : 'phone']}
            footer={document.connections.length === 0 && <GetStartedCard projectId={projectId} />}
            renderCard={(panel, width) => (
              <PanelCard
                document={document}
                panel={panel}
                width={width}
                thumbnailHeight={Math.round(width * THUMBNAIL_ASPECT_RATIO)}
                title={panel.name}
                subtitle={`${panel.width} × ${panel.height}`}
                openLabel={t('panels.design', { name: panel.name })}
                cornerBadge={
                  panel === findStartPanel(document) && (
                    <Badge tone="strong" label={t('panels.start')} />
                  )
                }
                onOpen={() =>
                  navigation.navigate('Panel', { projectId, panelId: panel.id, mode: 'design' })
                }
                onOpenMenu={() => setMenuPanelId(panel.id)}
              />
            )}
          />
          <FloatingButton label={t('panels.add')} onPress={startNewPanel} />
        </>
      )}
      {menuPanel && (
        <PanelMenu
          document={document}
          panel={menuPanel}
          onEdit={() => setFormPanel(menuPanel)}
          onClose={() => setMenuPanelId(null)}
        />
      )}
      {formPanel && (
        <Sheet
          isForm
          title={storedPanel?.name ?? t('panels.add')}
          onClose={() => setFormPanel(null)}
        >
          <PanelForm
            panel={storedPanel ?? formPanel}
            submitLabel={t(storedPanel ? 'actions.save' : 'actions.create')}
            onSubmit={(panel) => {
              editProject((current) => upsertPanel(current, panel));
              setFormPanel(null);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
