import type { Gallery } from '@/types/camera-capabilities';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;

export const gallery: Gallery = {
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted,
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
