// The tabs, and the screens that open above them.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
    </Stack.Navigator>
  );
}
