// The top bar of a project, with the chip of each section.
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { TopBar } from '../../components/TopBar';
import type { ProjectDocument } from '../../domain/projectDocument';
import { PROJECT_SECTIONS, type ScreenProps } from '../../navigation/routes';

export interface SectionProps {
  document: ProjectDocument;
}

interface ProjectTopBarProps extends SectionProps {
  subtitle: string;
  /** Replaces the Run button. */
  actions?: ReactNode;
}

export function ProjectTopBar({ document, subtitle, actions }: ProjectTopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Project'>['navigation']>();
  const { projectId, section = 'panels' } = useRoute<ScreenProps<'Project'>['route']>().params;
  const runButton = (
    <Button
      variant="accent"
      icon="play-arrow"
      label={t('actions.run')}
      isDisabled={document.panels.length === 0}
      onPress={() => navigation.navigate('Panel', { projectId, mode: 'run' })}
    />
  );
  return (
    <TopBar
      title={document.project.name}
      subtitle={subtitle}
      onBack={navigation.goBack}
      actions={actions ?? runButton}
    >
      <ChipRow
        isOnTopBar
        options={PROJECT_SECTIONS.map((value) => ({
          value,
          label: t(`projects.sections.${value}`),
        }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </TopBar>
  );
}
