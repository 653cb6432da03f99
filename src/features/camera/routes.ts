import type { StackRoute } from '@/types/routes';
import { AddCameraScreen } from './add-camera-screen';
import { CameraConnectScreen } from './camera-connect-screen';
import { CameraLoginScreen } from './camera-login-screen';
import { CameraScanScreen } from './camera-scan-screen';
import { CameraViewScreen } from './camera-view-screen';
import { EditCameraScreen } from './edit-camera-screen';

export const CAMERA_ROUTES: StackRoute[] = [
  { name: 'CameraView', component: CameraViewScreen, access: 'panel' },
  { name: 'CameraLogin', component: CameraLoginScreen, access: 'panel' },
  { name: 'AddCamera', component: AddCameraScreen, access: 'setup' },
  { name: 'EditCamera', component: EditCameraScreen, access: 'setup' },
  { name: 'CameraScan', component: CameraScanScreen, access: 'setup' },
  { name: 'CameraConnect', component: CameraConnectScreen, access: 'setup' },
];
