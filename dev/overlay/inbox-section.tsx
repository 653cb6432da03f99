import type { ReactNode } from 'react';
import { Button, Card, Section, Text } from '@/components/ui';
import { fakes } from '../dev-capabilities';
import { setOverlayOpen, useDevPhoneStore } from './dev-phone-store';

const VISIBLE_MESSAGE_COUNT = 3;

function copyText(text: string): void {
  void fakes.clipboard.writeText(text);
  setOverlayOpen(false);
}

export function InboxSection(): ReactNode {
  const inbox = useDevPhoneStore(state => state.inbox);

  return (
    <Section title="Texts from the panel" footnote={inbox.length === 0 ? 'None yet.' : undefined}>
      {inbox.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, text }) => (
        <Card key={id} className="gap-3 p-3.5">
          <Text>{text}</Text>
          <Button size="compact" label="Copy" onPress={() => copyText(text)} />
        </Card>
      ))}
    </Section>
  );
}
