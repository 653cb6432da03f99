import type { Clipboard } from '@/types/capabilities';

export function createFakeClipboard(): Clipboard {
  let content = '';
  return {
    readText: async () => content,
    async writeText(text) {
      content = text;
    },
  };
}
