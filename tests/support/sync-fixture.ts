import { eq } from 'drizzle-orm';
import { panels, profiles } from '@/lib/database/schema';
import { DEFAULT_PROFILE } from '@/lib/protocol/built-in-profiles';
import { markDraftSent } from '@/lib/services/command/command-state.service';
import { addAlertNumber } from '@/lib/services/setup/alert-number.service';
import { saveContactIdConfig } from '@/lib/services/setup/contact-id.service';
import { saveRfidCard } from '@/lib/services/setup/rfid-card.service';
import { saveSchedule } from '@/lib/services/setup/schedule.service';
import { listSetupRecords } from '@/lib/services/setup/setup-query.service';
import { planSync, sendSetupMessage } from '@/lib/services/setup/sync.service';
import { saveZone } from '@/lib/services/setup/zone.service';
import { SETUP_ACTIONS } from '@/types/command';
import { createPanelSimulator } from '../../dev/simulator/panel-simulator';
import { createPanelFixture } from './panel-fixture';

const ZONE = { code: 'W1', name: 'Hall', attribute: 'normal', sensorType: 'pir', bypass: false, delayAlarm: false, siren: true };
const CARD = { slot: 1, label: 'Anna', zoneIndex: 2, notify: true };
const SCHEDULE = { days: 31, armTime: '08:30', disarmTime: '17:30', mode: 'away', enabled: true };
const CONTACT_ID = { enabled: true, centreNumber: '+442079460000', account: '12BF', cycleHours: 24 };

/** A panel fixture with a simulator, and shorthands that save valid setup records and send them. */
export async function createSyncFixture({ password = '1234' } = {}) {
  const fixture = await createPanelFixture({ password });
  const { dependencies, database, panelId, pasteText } = fixture;
  const simulator = createPanelSimulator(password);
  const readPlan = () => planSync(dependencies, { panelId, actions: SETUP_ACTIONS });
  const readSentTexts = () => dependencies.smsComposer.messages.map(message => message.text);
  const addNumber = (number, kinds = ['sms']) => addAlertNumber(dependencies, { panelId, number, kinds });

  async function composeMessageAt(planIndex) {
    const { messages } = await readPlan();
    await sendSetupMessage(dependencies, { panelId, plannedMessage: messages.at(planIndex) });
  }

  /** Sends one message, answers "Sent" and returns the simulator's reply. */
  async function sendMessageAt(planIndex) {
    await composeMessageAt(planIndex);
    markDraftSent(dependencies);
    return simulator.receiveSms(readSentTexts().at(-1));
  }

  async function sendAllMessages() {
    const { messages } = await readPlan();
    const replies = [];
    while (replies.length < messages.length) {
      replies.push(await sendMessageAt(0));
    }
    return replies;
  }

  return {
    ...fixture,
    simulator,
    readPlan,
    readSentTexts,
    addNumber,
    sendMessageAt,
    sendAllMessages,
    composeNextMessage: () => composeMessageAt(0),
    sendNextMessage: () => sendMessageAt(0),
    /** Sends every change and pastes the simulator's replies. */
    async syncChanges() {
      for (const reply of await sendAllMessages()) {
        await pasteText(reply);
      }
    },
    saveZone: (overrides = {}) => saveZone(dependencies, { panelId, ...ZONE, ...overrides }),
    saveCard: (overrides = {}) => saveRfidCard(dependencies, { panelId, ...CARD, ...overrides }),
    saveSchedule: (overrides = {}) => saveSchedule(dependencies, { panelId, ...SCHEDULE, ...overrides }),
    saveContactId: (overrides = {}) => saveContactIdConfig(dependencies, { panelId, ...CONTACT_ID, ...overrides }),
    fillNumberLists() {
      [1, 2, 3, 4, 5, 6].forEach(index => addNumber(`+44770090000${index}`, ['sms', 'call']));
      addNumber('+447700900007', ['speed']);
    },
    /** Gives the panel a copy of the default profile with `templates` replaced. */
    setTemplates(templates, attributeCodes = {}) {
      const profile = { ...DEFAULT_PROFILE, id: 'custom', templates: { ...DEFAULT_PROFILE.templates, ...templates }, attributeCodes };
      database.insert(profiles).values(profile).run();
      database.update(panels).set({ profileId: profile.id }).where(eq(panels.id, panelId)).run();
    },
    /** The status of each saved record: zones, cards, schedules, numbers, Contact ID. */
    readStatuses: () => listSetupRecords(database, panelId, SETUP_ACTIONS).filter(record => record.name !== '').map(record => record.syncStatus),
  };
}
