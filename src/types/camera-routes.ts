export type CameraParamList = {
  CameraView: { cameraId: string };
};
