import { create } from 'zustand';

export type SheetRequest<Details> = Details & { resolveRequest: (isAccepted: boolean) => void };

type RequestStore<Details> = {
  /** For the sheet that answers the request. */
  useRequest: () => SheetRequest<Details> | null;
  /** Resolves to the user's answer. An earlier request that is still open resolves to false. */
  openRequest: (details: Details) => Promise<boolean>;
};

/** Lets any code await the answer of a sheet that the app shell mounts. */
export function createRequestStore<Details extends object>(): RequestStore<Details> {
  const useStore = create<{ request: SheetRequest<Details> | null }>(() => ({ request: null }));

  function openRequest(details: Details): Promise<boolean> {
    useStore.getState().request?.resolveRequest(false);
    return new Promise((resolve) => {
      function resolveRequest(isAccepted: boolean): void {
        useStore.setState({ request: null });
        resolve(isAccepted);
      }
      useStore.setState({ request: { ...details, resolveRequest } });
    });
  }

  return { useRequest: () => useStore(state => state.request), openRequest };
}
