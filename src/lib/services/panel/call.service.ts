import type { AppDependencies } from '@/lib/dependencies';
import { UserFacingError } from '@/lib/errors';
import { recordEvent } from '@/lib/services/event/event.service';
import { getPanel } from './panel-query.service';

export async function dialNumber({ dialer }: AppDependencies, phoneNumber: string): Promise<void> {
  if (!await dialer.isAvailable()) {
    throw new UserFacingError('commands.callUnavailable', 'Dialer.isAvailable returned false');
  }
  await dialer.dial(phoneNumber).catch(() => {
    throw new UserFacingError('commands.callNotStarted', 'Dialer.dial rejected');
  });
}

/** Records that the call was started: neither platform reports whether it connected. */
export async function callPanel(dependencies: AppDependencies, panelId: string): Promise<void> {
  const { database } = dependencies;
  await dialNumber(dependencies, getPanel(database, panelId).simNumber);
  recordEvent(database, { panelId, type: 'call', source: 'app', rawText: '', at: Date.now() });
}
