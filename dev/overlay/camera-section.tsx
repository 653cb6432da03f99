import type { ReactNode } from 'react';
import { useState } from 'react';
import { Card, ListGroup, Section, SwitchRow, Text } from '@/components/ui';
import { FAKE_CAMERA_ORIGIN, FAKE_CAMERA_PATHS } from '../camera-server/camera-addresses';
import { fakes } from '../dev-capabilities';
import { TEST_CAMERA_LOGIN } from '../test-logins';

type FakeSwitchProps<Key extends string> = {
  title: string;
  fake: Record<NoInfer<Key>, boolean>;
  property: Key;
};

function FakeSwitch<Key extends string>({ title, fake, property }: FakeSwitchProps<Key>): ReactNode {
  const [value, setValue] = useState<boolean>(fake[property]);

  function changeValue(newValue: boolean): void {
    fake[property] = newValue;
    setValue(newValue);
  }

  return <SwitchRow title={title} value={value} onChange={changeValue} />;
}

export function CameraSection(): ReactNode {
  const { localNetwork, gallery } = fakes;

  return (
    <Section title="Fake camera" footnote={`Images in the fake gallery: ${gallery.imageUris.length}`}>
      <Card className="gap-1 p-3.5">
        <Text selectable>{`Scan for it, and log in as ${TEST_CAMERA_LOGIN.username} with the password ${TEST_CAMERA_LOGIN.password}`}</Text>
        {Object.values(FAKE_CAMERA_PATHS).map(path => <Text key={path} selectable variant="caption" color="muted">{FAKE_CAMERA_ORIGIN + path}</Text>)}
      </Card>
      <ListGroup>
        <FakeSwitch title="On Wi-Fi" fake={localNetwork} property="isOnWifi" />
        <FakeSwitch title="Local-network permission" fake={localNetwork} property="isPermissionGranted" />
        <FakeSwitch title="Gallery permission" fake={gallery} property="isPermissionGranted" />
      </ListGroup>
    </Section>
  );
}
