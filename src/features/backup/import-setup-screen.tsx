import type { ReactNode } from 'react';
import type { SetupFile } from '@/lib/schemas/setup-file';
import { useState } from 'react';
import { ChooseFileStep } from './components/choose-file-step';
import { PasswordsStep } from './components/passwords-step';
import { PreviewStep } from './components/preview-step';

export function ImportSetupScreen(): ReactNode {
  const [setup, setSetup] = useState<SetupFile | null>(null);
  const [isImported, setIsImported] = useState(false);

  if (setup === null) {
    return <ChooseFileStep onChoose={setSetup} />;
  }
  if (!isImported) {
    return <PreviewStep setup={setup} onCancel={() => setSetup(null)} onImport={() => setIsImported(true)} />;
  }
  return <PasswordsStep />;
}
