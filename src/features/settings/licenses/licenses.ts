import licenseTexts from './license-texts.json';
// Generated from package.json by `npm run generate-licenses`.
import packages from './packages.json';

type LicensedComponent = {
  name: string;
  /** SPDX identifiers. */
  licenseIds: string[];
  attribution: string;
};

export type License = {
  id: string;
  title: string;
  paragraphs: string[];
  components: LicensedComponent[];
};

/** Third-party works that expo-libvlc-player, @expo-google-fonts/inter and @expo/vector-icons bring with them. */
const EMBEDDED_COMPONENTS: LicensedComponent[] = [
  { name: 'libVLC', licenseIds: ['LGPL-2.1-or-later'], attribution: 'Copyright (c) VLC authors and VideoLAN' },
  { name: 'VLCKit', licenseIds: ['LGPL-2.1-or-later'], attribution: 'Copyright (c) VLC authors and VideoLAN' },
  { name: 'Inter', licenseIds: ['OFL-1.1'], attribution: 'Copyright 2020 The Inter Project Authors' },
  { name: 'Material Design Icons', licenseIds: ['Apache-2.0'], attribution: 'Pictogrammers' },
];

export const LICENSES: License[] = licenseTexts.map(license => ({
  ...license,
  components: [...EMBEDDED_COMPONENTS, ...packages].filter(component => component.licenseIds.includes(license.id)),
}));

export function getLicense(licenseId: string): License {
  const license = LICENSES.find(({ id }) => id === licenseId);
  if (!license) {
    throw new Error(`No license has licenseId ${licenseId}`);
  }
  return license;
}
