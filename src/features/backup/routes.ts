import type { StackRoute } from '@/types/routes';
import { ExportSetupScreen } from './export-setup-screen';
import { ImportSetupScreen } from './import-setup-screen';
import { ShareWithMemberScreen } from './share-with-member-screen';

export const BACKUP_ROUTES: StackRoute[] = [
  { name: 'ImportSetup', component: ImportSetupScreen, access: 'always' },
  { name: 'ExportSetup', component: ExportSetupScreen, access: 'panel' },
  { name: 'ShareWithMember', component: ShareWithMemberScreen, access: 'panel' },
];
