import { prepareDatabase } from '@/lib/database/prepare-database';
import { ComposerError } from '@/lib/errors';
import { cancelDraft, expireCommands, findDraft, markDraftSent } from '@/lib/services/command/command-state.service';
import { sendControlCommand } from '@/lib/services/command/command.service';
import { deleteEvent } from '@/lib/services/event/event.service';
import { createPanelSimulator } from '../../dev/simulator/panel-simulator';
import { TEST_PANEL } from '../../dev/test-logins';
import { MINUTE_MS, shiftClock } from '../support/clock';
import { getReplyReport } from './model';

/** Applies each step to the real services and the simulator, and records it in `model`. */
export function createSystem(fixture, model) {
  const { dependencies, database, panelId } = fixture;
  const simulator = createPanelSimulator(TEST_PANEL.password);
  /** The panel's texts that the app has not seen, newest first. */
  const inbox = [];

  return {
    async sendCommand({ action, composerOutcome, isLost, echoesPassword }) {
      if (findDraft(database)) {
        return;
      }
      const isCancelled = composerOutcome === 'cancelled' || composerOutcome === 'error';
      dependencies.smsComposer.send = async (_, text) => {
        if (!isCancelled && !isLost) {
          const reply = simulator.receiveSms(text);
          inbox.unshift({ text: echoesPassword ? `${text}\n${reply}` : reply, report: getReplyReport(action, simulator.state), at: Date.now() });
        }
        return composerOutcome === 'error' ? Promise.reject(new Error('Composer failure')) : composerOutcome;
      };
      model.commands.push({ action, windowStart: Date.now(), isCancelled });
      await sendControlCommand(dependencies, { panelId, action }).catch(error => expect(error).toBeInstanceOf(ComposerError));
    },

    answerQuestion({ answer }) {
      if (!findDraft(database)) {
        return;
      }
      const draft = model.commands.at(-1);
      if (answer === 'notSent') {
        draft.isCancelled = true;
        cancelDraft(dependencies);
        return;
      }
      const draftAge = Date.now() - draft.windowStart;
      if (draftAge >= 0 && draftAge < 10 * MINUTE_MS) {
        draft.windowStart = Date.now();
      }
      markDraftSent(dependencies);
    },

    pressKeypad({ armState }) {
      inbox.unshift({ text: simulator.pressKeypad(armState), report: { armState }, at: Date.now() });
    },

    /** Resolves to what the delivered text reports. */
    async deliverText({ inboxIndex, isDuplicated, usesOriginalTime }) {
      const [message] = isDuplicated ? inbox.slice(inboxIndex) : inbox.splice(inboxIndex, 1);
      if (!message) {
        return;
      }
      const at = usesOriginalTime ? Math.min(message.at, Date.now()) : Date.now();
      const { event } = await fixture.pasteText(message.text, at);
      expect(model.listAllowedReadings(message.report)).toContain(event.armState);
      model.addEvidence({ id: event.id, armState: event.armState, at });
      return { ...message.report, armState: event.armState };
    },

    loseText: () => void inbox.shift(),

    deleteEvent({ eventIndex }) {
      const event = fixture.readEvents().reverse()[eventIndex];
      if (event) {
        deleteEvent(dependencies, event);
        model.deleteEvidence(event.id);
      }
    },

    passTime: ({ duration }) => shiftClock(duration),
    setClockBack: ({ duration }) => shiftClock(-duration),

    /** The services keep nothing in memory, so a restart is the work that the app does at launch. */
    async restartApp() {
      await prepareDatabase(database);
      expireCommands(database);
    },
  };
}
