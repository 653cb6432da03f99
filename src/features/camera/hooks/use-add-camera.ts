import type { CameraInput } from '@/lib/schemas/camera';
import { useNavigation } from '@react-navigation/native';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { createCamera } from '@/lib/services/camera/camera.service';

/** Returns a function that stores a new camera and returns to the camera list. */
export function useAddCamera(): (input: CameraInput) => Promise<void> {
  const navigation = useNavigation();
  const panel = useActivePanel();
  const { mutateAsync: saveCamera } = useServiceMutation(createCamera);

  return async (input) => {
    await saveCamera({ ...input, panelId: panel.id });
    navigation.navigate('Tabs', { screen: 'Camera' }, { pop: true });
  };
}
