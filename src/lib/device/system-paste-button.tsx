import type { ReactNode } from 'react';
import type { SystemPasteButtonProps } from '@/types/capabilities';
import { ClipboardPasteButton } from 'expo-clipboard';

/** The UIPasteControl of iOS 16 and later. It has no intrinsic size. */
export function SystemPasteButton({ backgroundColor, foregroundColor, onPaste }: SystemPasteButtonProps): ReactNode {
  return (
    <ClipboardPasteButton
      acceptedContentTypes={['plain-text']}
      backgroundColor={backgroundColor}
      foregroundColor={foregroundColor}
      style={{ alignSelf: 'stretch', height: 48 }}
      onPress={content => onPaste(content.type === 'text' ? content.text : '')}
    />
  );
}
