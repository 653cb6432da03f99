import type { Login } from '@/lib/camera/http-authentication';
import type { OnvifEndpoint } from '@/lib/camera/onvif-client';
import type { ScanObserver } from '@/lib/camera/scanner';
import type { AppDependencies } from '@/lib/dependencies';
import type { CameraInput } from '@/lib/schemas/camera';
import { CameraError } from '@/lib/camera/camera-error';
import { fetchOnvifCamera } from '@/lib/camera/onvif-client';
import { resolveWithinTimeout } from '@/lib/camera/promise-timeout';
import { scanHosts } from '@/lib/camera/scanner';
import { listSubnetHosts } from '@/lib/camera/subnet';
import { cameraLoginSchema, cameraSchema, MAX_CAMERA_NAME_LENGTH } from '@/lib/schemas/camera';

const PERMISSION_TIMEOUT_MS = 30_000;

export type ScanOutcome = 'completed' | 'noWifi' | 'permissionDenied';

export async function scanForCameras(dependencies: AppDependencies, observer: ScanObserver): Promise<ScanOutcome> {
  const { localNetwork } = dependencies;
  // Checked first, because iOS can report a missing network as a denied permission.
  const subnet = await localNetwork.getSubnet();
  if (!subnet) {
    return 'noWifi';
  }
  // A timeout is no denial, so the scan proceeds. The system still enforces the permission.
  if (await resolveWithinTimeout(localNetwork.requestPermission(), PERMISSION_TIMEOUT_MS) === false) {
    return 'permissionDenied';
  }
  await scanHosts(dependencies, listSubnetHosts(subnet), observer);
  return 'completed';
}

/** Logs in to a discovered camera, and resolves to the input for `createCamera`. It stores nothing. */
export async function connectToCamera(dependencies: AppDependencies, { host, port, ...login }: OnvifEndpoint & Login): Promise<CameraInput> {
  const { username, password } = cameraLoginSchema.parse({ ...login, token: '' });
  const { streamUrl, snapshotUrl, modelName } = await fetchOnvifCamera(dependencies, { host, port }, { username, password });

  const name = (modelName || host).slice(0, MAX_CAMERA_NAME_LENGTH);
  const input = { name, streamUrl, snapshotUrl: snapshotUrl ?? '', username, password, isShared: false };
  // The snapshot URL is optional, so it is dropped if its token differs from that of the stream URL.
  const validInput = [input, { ...input, snapshotUrl: '' }].find(candidate => cameraSchema.safeParse(candidate).success);
  if (!validInput) {
    throw new CameraError('invalidResponse', 'The advertised streamUrl does not satisfy cameraSchema');
  }
  return validInput;
}
