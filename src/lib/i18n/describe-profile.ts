import type { TFunction } from 'i18next';
import type { CommandProfile } from '@/types/profile';
import { DEFAULT_PROFILE, isBuiltInProfile } from '@/lib/protocol/built-in-profiles';
import { renderPreview } from '@/lib/protocol/template-preview';

export function getProfileName(profile: CommandProfile, t: TFunction): string {
  return profile.id === DEFAULT_PROFILE.id ? t('profiles.defaultName') : profile.name;
}

/** Says where the templates of `profile` come from, and so how far to trust them. */
export function describeProfileOrigin(profile: CommandProfile, t: TFunction): string {
  if (profile.id === DEFAULT_PROFILE.id) {
    return t('profiles.origins.default');
  }
  return t(isBuiltInProfile(profile) ? 'profiles.origins.manual' : 'profiles.origins.custom');
}

export function describeArmText({ templates }: CommandProfile, t: TFunction): string {
  return templates.away === '' ? t('profiles.noArmText') : t('profiles.armText', { text: renderPreview(templates.away, 'away') });
}
