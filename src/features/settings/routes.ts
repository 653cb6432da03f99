import type { StackRoute } from '@/types/routes';
import { AboutScreen } from './about-screen';
import { LicenseScreen } from './license-screen';

export const SETTINGS_ROUTES: StackRoute[] = [
  { name: 'About', component: AboutScreen, access: 'always' },
  { name: 'License', component: LicenseScreen, access: 'always' },
];
