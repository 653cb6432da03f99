import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, Section } from '@/components/ui';
import { CANNED_ALERTS } from '../simulator/canned-alerts';
import { TEST_PANEL } from '../test-logins';
import { addToInbox, simulator } from './dev-phone-store';

const KEYPAD_STATES = ['away', 'home', 'disarmed'] as const;

export function PanelSection(): ReactNode {
  return (
    <Section title="Raise an alert" footnote={`The panel uses the generic profile and the password ${TEST_PANEL.password}.`}>
      <View className="flex-row flex-wrap gap-2">
        {KEYPAD_STATES.map(armState => (
          <Chip key={armState} label={`Keypad: ${armState}`} onPress={() => addToInbox(simulator.pressKeypad(armState))} />
        ))}
        {CANNED_ALERTS.map(text => <Chip key={text} label={text} onPress={() => addToInbox(text)} />)}
      </View>
    </Section>
  );
}
