import type { StackRoute } from '@/types/routes';
import { ProfileEditorScreen } from './profile-editor-screen';
import { ProfilesScreen } from './profiles-screen';
import { TaughtPhrasesScreen } from './taught-phrases-screen';
import { TeachPhraseScreen } from './teach-phrase-screen';

export const PROFILE_ROUTES: StackRoute[] = [
  { name: 'Profiles', component: ProfilesScreen, access: 'setup' },
  { name: 'ProfileEditor', component: ProfileEditorScreen, access: 'setup' },
  { name: 'TaughtPhrases', component: TaughtPhrasesScreen, access: 'setup' },
  { name: 'TeachPhrase', component: TeachPhraseScreen, access: 'setup' },
];
