import type { ReactNode } from 'react';
import type { TabParamList } from '@/types/routes';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { CamerasScreen } from '@/features/camera/cameras-screen';
import { ControlScreen } from '@/features/control/control-screen';
import { EventsScreen } from '@/features/events/events-screen';
import { AddPanelScreen } from '@/features/panels/add-panel-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { ZonesScreen } from '@/features/zones/zones-screen';
import { ActivePanelContext } from '@/hooks/use-active-panel';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const panel = use(ActivePanelContext);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} disabled={!panel} />}>
      <Tab.Screen name="Control" component={panel ? ControlScreen : AddPanelScreen} />
      {panel && (
        // The key resets filters and scroll positions when another panel becomes active.
        <Tab.Group navigationKey={panel.id}>
          <Tab.Screen name="Zones" component={ZonesScreen} />
          <Tab.Screen name="Events" component={EventsScreen} />
          <Tab.Screen name="Camera" component={CamerasScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Group>
      )}
    </Tab.Navigator>
  );
}
