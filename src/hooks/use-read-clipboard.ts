import { useServiceMutation } from './use-service-mutation';

/** Returns a press handler that passes the clipboard's text to `onText`. */
export function useReadClipboard(onText: (text: string) => void): () => void {
  const { mutate } = useServiceMutation(({ clipboard }) => clipboard.readText(), { onSuccess: text => onText(text) });
  return () => mutate();
}
