import type { DiscoveredDevice } from '@/lib/camera/scanner';
import type { ScanOutcome } from '@/lib/services/camera/camera-discovery.service';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '@/hooks/use-dependencies';
import { scanForCameras } from '@/lib/services/camera/camera-discovery.service';

export type ScanStatus = 'scanning' | 'completed' | 'nothingFound' | 'cancelled' | 'noWifi' | 'failed';

type CameraScan = {
  status: ScanStatus;
  percentage: number;
  devices: DiscoveredDevice[];
  cancelScan: () => void;
  restartScan: () => void;
};

/** Starts a scan on mount. Leaving the `scanning` status, or unmounting, aborts it. */
export function useCameraScan(onPermissionDenied: () => void): CameraScan {
  const dependencies = useDependencies();
  const [status, setStatus] = useState<ScanStatus>('scanning');
  const [percentage, setPercentage] = useState(0);
  const [devices, setDevices] = useState<DiscoveredDevice[]>([]);

  const handleOutcome = useEffectEvent((outcome: ScanOutcome | 'failed') => outcome === 'permissionDenied' ? onPermissionDenied() : setStatus(outcome));

  useEffect(() => {
    if (status !== 'scanning') {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;

    async function runScan(): Promise<void> {
      const outcome = await scanForCameras(dependencies, { signal, onDevices: setDevices, onProgress: setPercentage }).catch(() => 'failed' as const);
      if (!signal.aborted) {
        handleOutcome(outcome);
      }
    }

    void runScan();
    return () => controller.abort();
  }, [dependencies, status]);

  function cancelScan(): void {
    setStatus(status === 'scanning' ? 'cancelled' : status);
  }

  function restartScan(): void {
    setDevices([]);
    setPercentage(0);
    setStatus('scanning');
  }

  return { status: status === 'completed' && devices.length === 0 ? 'nothingFound' : status, percentage, devices, cancelScan, restartScan };
}
