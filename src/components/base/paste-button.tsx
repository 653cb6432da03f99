import type { ReactNode } from 'react';
import { Button, useThemeColor } from '@/components/ui';
import { useDependencies } from '@/hooks/use-dependencies';
import { useReadClipboard } from '@/hooks/use-read-clipboard';

type PasteButtonProps = {
  label: string;
  onPaste: (text: string) => void;
};

/** Reads the clipboard on a tap, through the system's own control where that avoids a permission prompt. */
export function PasteButton({ label, onPaste }: PasteButtonProps): ReactNode {
  const dependencies = useDependencies();
  const backgroundColor = useThemeColor('accent');
  const foregroundColor = useThemeColor('on-accent');
  const readClipboard = useReadClipboard(onPaste);

  if (dependencies.SystemPasteButton) {
    return <dependencies.SystemPasteButton backgroundColor={backgroundColor} foregroundColor={foregroundColor} onPaste={onPaste} />;
  }
  return <Button icon="clipboard-outline" label={label} onPress={readClipboard} />;
}
