import type { ReactNode } from 'react';
import type { SystemPasteButtonProps } from '@/types/capabilities';
import { ClipboardPasteButton } from 'expo-clipboard';

/** The UIPasteControl of iOS 16 and later. It is invisible without an explicit size. */
export function SystemPasteButton({ backgroundColor, foregroundColor, onPaste }: SystemPasteButtonProps): ReactNode {
  return (
    <ClipboardPasteButton
      acceptedContentTypes={['plain-text']}
      backgroundColor={backgroundColor}
      foregroundColor={foregroundColor}
      style={{ width: '100%', height: 48 }}
      onPress={content => onPaste(content.type === 'text' ? content.text : '')}
    />
  );
}
