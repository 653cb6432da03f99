import { createRequestStore } from './create-request-store';

/** `requestPassword` resolves to whether the user saved a password for `panelId`. */
export const { useRequest: usePasswordRequest, openRequest: requestPassword } = createRequestStore<{ panelId: string }>();
