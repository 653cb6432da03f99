function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise(resolve => video.addEventListener(eventName, resolve, { once: true }));
}

/** Returns the frame of `url` at `seconds` as a JPEG. In a browser, expo-video generates no thumbnails. */
export async function captureVideoFrame(url: string, seconds: number): Promise<Uint8Array> {
  const video = Object.assign(document.createElement('video'), { crossOrigin: 'anonymous', src: url });
  await waitForEvent(video, 'loadeddata');
  video.currentTime = seconds;
  await waitForEvent(video, 'seeked');

  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}
