// Every route and its parameters.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const PROJECT_SECTIONS = ['panels', 'connections', 'tags', 'alarms'] as const;

export type ProjectSection = (typeof PROJECT_SECTIONS)[number];

export type TabRoutes = {
  Projects: undefined;
  Examples: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** connectionId: the connection whose tags the tags section shows. */
  Project: { projectId: string; section?: ProjectSection; connectionId?: string };
  /** Without panelId, the start panel. widgetId: the widget that the Designer starts on. */
  Panel: { projectId: string; panelId?: string; mode: 'design' | 'run'; widgetId?: string };
  /** The full-screen chart of a trend widget. */
  Trend: { projectId: string; widgetId: string };
  /** Without connectionId, a new connection. isCopy: a new one that starts as that one. */
  ConnectionForm: { projectId: string; connectionId?: string; isCopy?: boolean };
  /** Without tagId, a new tag. */
  TagForm: { projectId: string; connectionId: string; tagId?: string };
  /** Without alarmId, a new alarm. */
  AlarmForm: { projectId: string; alarmId?: string };
  EventLog: { projectId: string };
  Account: { returnsAfterSignIn: true } | undefined;
  ProjectSync: { projectId: string };
  Certificates: undefined;
  ImportTags: { projectId: string; connectionId: string };
  BrowseTags: { projectId: string; connectionId: string };
};

/** The screens of its own project that a locked Runtime may show. Any other asks for the PIN. */
export const OPERATOR_ROUTES: readonly (keyof RootRoutes)[] = ['Panel', 'EventLog', 'Trend'];

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into useNavigation's type
    interface RootParamList extends RootRoutes {}
  }
}
