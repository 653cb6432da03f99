import type { StackRoute } from '@/types/routes';
import { AddPanelScreen } from './add-panel-screen';
import { EditPanelScreen } from './edit-panel-screen';

export const PANEL_ROUTES: StackRoute[] = [
  { name: 'AddPanel', component: AddPanelScreen, access: 'always' },
  { name: 'EditPanel', component: EditPanelScreen, access: 'panel' },
];
