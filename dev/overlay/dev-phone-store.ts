import type { SmsComposer } from '@/types/capabilities';
import { create } from 'zustand';
import { createPanelSimulator } from '../simulator/panel-simulator';
import { TEST_PANEL } from '../test-logins';

export type ComposerRequest = {
  to: string;
  text: string;
  closeComposer: (isSent: boolean) => void;
};

type DevPhoneState = {
  isOverlayOpen: boolean;
  /** The app is mounted again when this changes. */
  restartCount: number;
  composerRequest: ComposerRequest | null;
  /** The texts from the panel, newest first. */
  inbox: { id: number; text: string }[];
};

export const simulator = createPanelSimulator(TEST_PANEL.password);

export const useDevPhoneStore = create<DevPhoneState>(() => ({ isOverlayOpen: false, restartCount: 0, composerRequest: null, inbox: [] }));

export function setOverlayOpen(isOverlayOpen: boolean): void {
  useDevPhoneStore.setState({ isOverlayOpen });
}

export function restartApp(): void {
  useDevPhoneStore.setState(({ restartCount }) => ({ restartCount: restartCount + 1, isOverlayOpen: false }));
}

export function addToInbox(text: string): void {
  useDevPhoneStore.setState(({ inbox }) => ({ inbox: [{ id: inbox.length, text }, ...inbox] }));
}

/** Shows the message in the overlay, and delivers it to the simulator when the developer taps Send. */
export const overlaySmsComposer: SmsComposer = {
  isAvailable: async () => true,
  send: (to, text) => new Promise((resolve) => {
    function closeComposer(isSent: boolean): void {
      if (isSent) {
        addToInbox(simulator.receiveSms(text));
      }
      useDevPhoneStore.setState({ composerRequest: null, isOverlayOpen: isSent });
      resolve(isSent ? 'sent' : 'cancelled');
    }
    useDevPhoneStore.setState({ composerRequest: { to, text, closeComposer }, isOverlayOpen: true });
  }),
};
