// The tabs, and the screens that open above them.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AlarmFormScreen } from '../screens/alarms/AlarmFormScreen';
import { EventLogScreen } from '../screens/alarms/EventLogScreen';
import { CertificatesScreen } from '../screens/certificates/CertificatesScreen';
import { ConnectionFormScreen } from '../screens/connections/ConnectionFormScreen';
import { LockGate } from '../screens/lock/LockGate';
import { PanelScreen } from '../screens/panel/PanelScreen';
import { ProjectScreen } from '../screens/project/ProjectScreen';
import { TagImportScreen } from '../screens/tag-import/TagImportScreen';
import { ProjectSyncScreen } from '../screens/sync/ProjectSyncScreen';
import { BrowseTagsScreen } from '../screens/tags/browse/BrowseTagsScreen';
import { TagFormScreen } from '../screens/tags/form/TagFormScreen';
import { TrendScreen } from '../screens/trends/TrendScreen';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <LockGate route={route}>{children}</LockGate>}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      {/* The swipe back of iOS would take a pan of the canvas. */}
      <Stack.Screen name="Panel" component={PanelScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ProjectSync" component={ProjectSyncScreen} />
      <Stack.Screen name="Trend" component={TrendScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="ConnectionForm" component={ConnectionFormScreen} />
      <Stack.Screen name="TagForm" component={TagFormScreen} />
      <Stack.Screen name="ImportTags" component={TagImportScreen} />
      <Stack.Screen name="BrowseTags" component={BrowseTagsScreen} />
      <Stack.Screen name="AlarmForm" component={AlarmFormScreen} />
      <Stack.Screen name="EventLog" component={EventLogScreen} />
      <Stack.Screen name="Certificates" component={CertificatesScreen} />
    </Stack.Navigator>
  );
}
