import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { rfidCards } from '@/lib/database/schema';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  fixture.database.insert(rfidCards).values({ id: 'card', panelId: fixture.panelId, slot: 2, label: 'Anna', zoneIndex: 1, notify: true }).run();
});

it('names an event after the RFID card that it cites', async () => {
  const { event } = await fixture.pasteText('Armed by card 2');

  expect(event).toMatchObject({ type: 'arm', rfidSlot: 2, sensorName: 'Anna' });
});

it('keeps the slot of a card that is not set up', async () => {
  const { event } = await fixture.pasteText('Card 3');

  expect(event).toMatchObject({ type: 'rfid', rfidSlot: 3, sensorName: null });
});

it.each(['Card 2 saved', 'Timer 2 error'])('does not read the setup reply "%s" as the use of a card', async (text) => {
  const { event } = await fixture.pasteText(text);

  expect(event).toMatchObject({ rfidSlot: null, sensorName: null });
});
