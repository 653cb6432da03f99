import { create } from 'zustand';

/** `hasFailed` disables the command buttons after a composer error, until the user taps Retry. */
export const useComposerStore = create(() => ({ hasFailed: false }));
