type BrandPreset = {
  streamPath: string;
  snapshotPath?: string;
};

export const CAMERA_BRANDS = ['Axis', 'Dahua', 'Hikvision', 'Reolink', 'Tapo', 'XMEye'] as const;

type CameraBrand = typeof CAMERA_BRANDS[number];

/** Values for the camera form. `snapshotUrl` is empty for a brand that has none. */
export type PresetUrls = { streamUrl: string; snapshotUrl: string };

const BRAND_PRESETS: Record<CameraBrand, BrandPreset> = {
  Axis: { streamPath: '/axis-media/media.amp', snapshotPath: '/axis-cgi/jpg/image.cgi' },
  Dahua: { streamPath: '/cam/realmonitor?channel=1&subtype=0', snapshotPath: '/cgi-bin/snapshot.cgi?channel=1' },
  Hikvision: { streamPath: '/Streaming/Channels/101', snapshotPath: '/ISAPI/Streaming/channels/101/picture' },
  Reolink: { streamPath: '/h264Preview_01_main' },
  Tapo: { streamPath: '/stream1' },
  XMEye: { streamPath: '/user={username}&password={password}&channel=1&stream=0.sdp' },
};

export function buildPresetUrls(brand: CameraBrand, host: string): PresetUrls {
  const { streamPath, snapshotPath } = BRAND_PRESETS[brand];
  return { streamUrl: `rtsp://${host}:554${streamPath}`, snapshotUrl: snapshotPath ? `http://${host}${snapshotPath}` : '' };
}
