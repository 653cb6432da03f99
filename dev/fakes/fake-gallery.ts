import type { Gallery } from '@/types/camera-capabilities';

export type FakeGallery = Gallery & {
  isPermissionGranted: boolean;
  imageUris: string[];
};

export function createFakeGallery(): FakeGallery {
  const gallery: FakeGallery = {
    isPermissionGranted: true,
    imageUris: [],
    requestPermission: async () => gallery.isPermissionGranted,
    async saveImage(uri) {
      gallery.imageUris.push(uri);
    },
  };
  return gallery;
}
