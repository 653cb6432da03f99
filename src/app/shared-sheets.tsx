import type { ReactNode } from 'react';
import { use } from 'react';
import { ConfirmationSheet } from '@/components/base/confirmation-sheet';
import { SentQuestionSheet } from '@/features/control/sent-question-sheet';
import { PasteSheet } from '@/features/incoming-messages/paste-sheet';
import { PasswordSheet } from '@/features/panels/password-sheet';
import { ActivePanelContext } from '@/hooks/use-active-panel';
import { useIsAppLocked } from '@/stores/app-lock-store';

/** The sheets that several features open. The two that open without a tap wait for the unlock. */
export function SharedSheets(): ReactNode {
  const activePanel = use(ActivePanelContext);
  const isLocked = useIsAppLocked();

  return (
    <>
      {!isLocked && <SentQuestionSheet />}
      {!isLocked && activePanel && <PasteSheet />}
      <PasswordSheet />
      <ConfirmationSheet />
    </>
  );
}
