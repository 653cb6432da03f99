import type { ReactNode } from 'react';
import type { ComposerRequest } from './dev-phone-store';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Card, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { CameraSection } from './camera-section';
import { setOverlayOpen, useDevPhoneStore } from './dev-phone-store';
import { DeviceSection } from './device-section';
import { InboxSection } from './inbox-section';
import { PanelSection } from './panel-section';
import { TimeSection } from './time-section';

const styles = StyleSheet.create({
  handle: { position: 'absolute', right: 0, top: '45%', width: 14, height: 56, borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  content: { gap: 12, padding: 16, paddingVertical: 56 },
});

function FakeComposer({ to, text, closeComposer }: ComposerRequest): ReactNode {
  return (
    <>
      <Text variant="title">{`New message to ${to}`}</Text>
      <Card className="p-4"><Text>{text}</Text></Card>
      <Button icon="send" label="Send SMS" onPress={() => closeComposer(true)} />
      <Button variant="secondary" label="Cancel SMS" onPress={() => closeComposer(false)} />
    </>
  );
}

function SimulatorControls(): ReactNode {
  return (
    <>
      <View className="flex-row items-center">
        <Text variant="title" className="flex-1">Simulator</Text>
        <IconButton icon="close" label="Close simulator" onPress={() => setOverlayOpen(false)} />
      </View>
      <InboxSection />
      <PanelSection />
      <TimeSection />
      <DeviceSection />
      <CameraSection />
    </>
  );
}

/** Stands in for the Messages app and the panel. While closed, it is a handle on the right edge. */
export function DevOverlay(): ReactNode {
  const { isOverlayOpen, composerRequest } = useDevPhoneStore();

  if (!isOverlayOpen) {
    return (
      <Touchable aria-label="Open simulator" className="justify-center bg-violet-soft" style={styles.handle} hitSlop={16} onPress={() => setOverlayOpen(true)}>
        <Icon name="chevron-left" size={14} color="violet" />
      </Touchable>
    );
  }
  return (
    <View className="bg-background" style={StyleSheet.absoluteFill}>
      <ScrollView contentContainerStyle={styles.content}>
        {composerRequest ? <FakeComposer {...composerRequest} /> : <SimulatorControls />}
      </ScrollView>
    </View>
  );
}
