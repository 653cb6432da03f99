import { create } from 'zustand';

type AppLockState = {
  isLocked: boolean;
  deferredCallbacks: (() => void)[];
};

const useAppLockStore = create<AppLockState>(() => ({ isLocked: false, deferredCallbacks: [] }));

export function useIsAppLocked(): boolean {
  return useAppLockStore(state => state.isLocked);
}

export function lockApp(): void {
  useAppLockStore.setState({ isLocked: true });
}

export function unlockApp(): void {
  const { deferredCallbacks } = useAppLockStore.getState();
  useAppLockStore.setState({ isLocked: false, deferredCallbacks: [] });
  deferredCallbacks.forEach(callback => callback());
}

/** Runs `callback` now or, while the app is locked, at the unlock. For output that the lock screen cannot cover, such as speech. */
export function runWhenUnlocked(callback: () => void): void {
  const { isLocked, deferredCallbacks } = useAppLockStore.getState();
  if (isLocked) {
    useAppLockStore.setState({ deferredCallbacks: [...deferredCallbacks, callback] });
  }
  else {
    callback();
  }
}
