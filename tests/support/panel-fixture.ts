import { commands, events } from '@/lib/database/schema';
import { markDraftSent } from '@/lib/services/command/command-state.service';
import { sendControlCommand } from '@/lib/services/command/command.service';
import { recordEvent } from '@/lib/services/event/event.service';
import { ingestMessage } from '@/lib/services/message/message.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { addTestPanel, createTestDependencies } from './test-dependencies';

/** One panel, with shorthands for the service calls that most tests make. */
export async function createPanelFixture(overrides = {}) {
  const dependencies = await createTestDependencies();
  const { database } = dependencies;
  const { id: panelId } = await addTestPanel(dependencies, overrides);
  return {
    dependencies,
    database,
    panelId,
    /** Opens the composer for `action` and answers "Sent". */
    async sendCommand(action, oneKeyMode?) {
      await sendControlCommand(dependencies, { panelId, action, oneKeyMode });
      markDraftSent(dependencies);
    },
    pasteText: (text: string, at?: number) => ingestMessage(dependencies, { panelId, text, source: 'paste', at }),
    /** Stores an event without parsing `rawText`. */
    addEvent: (rawText: string, values = {}) => recordEvent(database, { panelId, type: 'other', source: 'paste', rawText, at: Date.now(), ...values }),
    readPanel: () => getPanel(database, panelId),
    readCommands: () => database.select().from(commands).orderBy(commands.sequence).all(),
    readEvents: () => database.select().from(events).orderBy(events.sequence).all(),
  };
}
