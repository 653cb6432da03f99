import { create } from 'zustand';

export type PasswordRequest = {
  panelId: string;
  answer: (isSaved: boolean) => void;
};

export const usePasswordRequestStore = create<{ request: PasswordRequest | null }>(() => ({ request: null }));

/** Opens the password sheet and resolves to whether the user saved a password for `panelId`. */
export function requestPassword(panelId: string): Promise<boolean> {
  usePasswordRequestStore.getState().request?.answer(false);
  return new Promise((resolve) => {
    function answer(isSaved: boolean): void {
      usePasswordRequestStore.setState({ request: null });
      resolve(isSaved);
    }
    usePasswordRequestStore.setState({ request: { panelId, answer } });
  });
}
