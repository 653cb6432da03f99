import type { RouteProp } from '@react-navigation/native';
import type { Camera } from '@/lib/database/schema';
import type { RootStackParamList } from '@/types/routes';
import { useRoute } from '@react-navigation/native';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { findCamera } from '@/lib/services/camera/camera-query.service';

/** Returns the camera of the route's `cameraId`, or null while the screen of a deleted camera is closing. */
export function useRouteCamera(): Camera | null {
  const { cameraId } = useRoute<RouteProp<RootStackParamList, 'CameraView' | 'CameraLogin' | 'EditCamera'>>().params;
  return useDatabaseQuery(['camera', cameraId], database => findCamera(database, cameraId));
}
