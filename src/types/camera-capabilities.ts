import type { ComponentType, Ref } from 'react';

/** The phone's IPv4 address and netmask, both in dotted decimal. */
export type Subnet = {
  address: string;
  netmask: string;
};

export type LocalNetwork = {
  /** Resolves to null while the phone is on neither Wi-Fi nor Ethernet. */
  getSubnet: () => Promise<Subnet | null>;
  /** Shows the system prompt on the first call. On iOS the promise may never settle. */
  requestPermission: () => Promise<boolean>;
};

/** The app's private copies of snapshots. */
export type SnapshotStore = {
  writeFile: (fileName: string, bytes: Uint8Array) => void;
  deleteFile: (fileName: string) => void;
  getUri: (fileName: string) => string;
  shareFile: (fileName: string) => Promise<void>;
};

export type Gallery = {
  /** Asks for write-only access. */
  requestPermission: () => Promise<boolean>;
  saveImage: (uri: string) => Promise<void>;
};

export type StreamSource = {
  /** The `system` player is AVPlayer or ExoPlayer, which support neither RTSP, MJPEG nor Digest authentication. */
  player: 'system' | 'vlc';
  url: string;
  headers: Record<string, string>;
};

export type CameraPlayerHandle = {
  /** Resolves to a JPEG or PNG file's content. */
  captureFrame: () => Promise<Uint8Array>;
};

export type CameraPlayerProps = {
  ref: Ref<CameraPlayerHandle>;
  source: StreamSource;
  isMuted: boolean;
  /** `position` is the playback time in any unit. It is 0 before the first frame, and repeats during a stall. */
  onProgress: (position: number) => void;
  onFailure: (failure: 'connection' | 'login' | 'playback') => void;
};

export type CameraCapabilities = {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  localNetwork: LocalNetwork;
  snapshotStore: SnapshotStore;
  gallery: Gallery;
  /** Plays while it is mounted. */
  CameraPlayer: ComponentType<CameraPlayerProps>;
};
