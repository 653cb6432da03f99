export type CameraCapabilities = {
  fetch: typeof fetch;
};
