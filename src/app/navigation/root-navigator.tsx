import type { ReactNode } from 'react';
import type { RootStackParamList, StackRoute } from '@/types/routes';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { ActivePanelContext } from '@/hooks/use-active-panel';
import { STACK_ROUTES } from './stack-routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderRoutes(access: StackRoute['access']): ReactNode {
  return STACK_ROUTES
    .filter(route => route.access === access)
    .map(({ name, component }) => <Stack.Screen key={name} name={name} component={component} />);
}

/** A route that is not allowed is not registered, so no navigation can reach it. */
export function RootNavigator(): ReactNode {
  const panel = use(ActivePanelContext);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {renderRoutes('always')}
      {panel && (
        // The key closes a panel's screens when another panel becomes active.
        <Stack.Group navigationKey={panel.id}>
          {renderRoutes('panel')}
          {!panel.controlOnly && renderRoutes('setup')}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
