import type { ReactNode } from 'react';
import type { FakeAuthenticator } from '../fakes/fake-authenticator';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, Section } from '@/components/ui';
import { fakes } from '../dev-capabilities';

type PromptResult = FakeAuthenticator['result'];

const RESULT_OPTIONS: { result: PromptResult; label: string }[] = [
  { result: 'success', label: 'Succeeds' },
  { result: 'cancelled', label: 'Is cancelled' },
  { result: 'error', label: 'Fails' },
  { result: 'unavailable', label: 'No passcode' },
];

export function DeviceSection(): ReactNode {
  const [selectedResult, setSelectedResult] = useState(fakes.authenticator.result);

  function selectResult(result: PromptResult): void {
    fakes.authenticator.result = result;
    setSelectedResult(result);
  }

  return (
    <Section title="Face, fingerprint or passcode prompt" footnote="The fake prompt is invisible and answers at once.">
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {RESULT_OPTIONS.map(({ result, label }) => (
          <Chip key={result} role="radio" label={label} isSelected={result === selectedResult} onPress={() => selectResult(result)} />
        ))}
      </View>
    </Section>
  );
}
