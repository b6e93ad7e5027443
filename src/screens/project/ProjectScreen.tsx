// One project. Each section draws the screen itself, because each has its own top bar actions.
import type { ComponentType, ReactElement } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import type { ProjectSection, ScreenProps } from '../../navigation/routes';
import { AlarmsSection } from '../alarms/AlarmsSection';
import { ConnectionsSection } from '../connections/ConnectionsSection';
import { TagsSection } from '../tags/TagsSection';
import { PanelsSection } from './PanelsSection';
import type { SectionProps } from './ProjectTopBar';

const SECTIONS: Record<ProjectSection, ComponentType<SectionProps>> = {
  panels: PanelsSection,
  connections: ConnectionsSection,
  tags: TagsSection,
  alarms: AlarmsSection,
};

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactElement | null {
  const { projectId, section = 'panels' } = route.params;
  const { projects } = useAppServices();
  const document = useFocusedStore(projects.store, (state) => state.documents[projectId]);
  const Section = SECTIONS[section];
  return document ? <Section document={document} /> : null;
}
