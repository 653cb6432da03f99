import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Section, Text } from '@/components/ui';
import { formatAlertLink } from '@/lib/protocol/alert-link';
import { findLinkToken } from '@/lib/services/message/alert-link.service';
import { findActivePanel } from '@/lib/services/panel/panel-query.service';
import { devCapabilities, fakes } from '../dev-capabilities';
import { devDatabase } from '../dev-database';
import { setOverlayOpen, useDevPhoneStore } from './dev-phone-store';

const VISIBLE_MESSAGE_COUNT = 3;

/** Acts as an automation for the active panel. While that panel's link is off, the URL has no token. */
async function openAlertLink(text: string): Promise<void> {
  const panel = findActivePanel(await devDatabase);
  const token = panel && await findLinkToken(devCapabilities, panel.id);
  fakes.linkReceiver.openUrl(formatAlertLink(token ?? '') + encodeURIComponent(text));
}

const DELIVERY_ROUTES = [
  { label: 'Copy', variant: 'primary', deliverText: fakes.clipboard.writeText },
  { label: 'Share', variant: 'secondary', deliverText: fakes.shareReceiver.shareText },
  { label: 'Push', variant: 'secondary', deliverText: fakes.pushGateway.pushText },
  { label: 'Link', variant: 'secondary', deliverText: openAlertLink },
] as const;

export function InboxSection(): ReactNode {
  const inbox = useDevPhoneStore(state => state.inbox);

  return (
    <Section
      title="Texts from the panel"
      footnote={inbox.length === 0 ? 'None yet.' : 'Link records the text at once if Settings > Automatic replies is on.'}
    >
      {inbox.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, text }) => (
        <Card key={id} className="gap-3 p-3.5">
          <Text>{text}</Text>
          <View className="flex-row flex-wrap gap-2">
            {DELIVERY_ROUTES.map(({ label, variant, deliverText }) => (
              <Button
                key={label}
                size="compact"
                className="grow"
                variant={variant}
                label={label}
                onPress={() => {
                  setOverlayOpen(false);
                  void deliverText(text);
                }}
              />
            ))}
          </View>
        </Card>
      ))}
    </Section>
  );
}
