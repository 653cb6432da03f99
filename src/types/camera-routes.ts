export type CameraParamList = {
  CameraView: { cameraId: string };
  CameraLogin: { cameraId: string };
  AddCamera: undefined;
  EditCamera: { cameraId: string };
  CameraScan: undefined;
  CameraConnect: { host: string; port: number };
};
