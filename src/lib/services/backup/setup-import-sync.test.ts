import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { editSampleSetup, exportSetupText, importSetupText, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import { createTestDependencies } from '@@/tests/support/test-dependencies';
import { markDraftSent } from '@/lib/services/command/command-state.service';
import { findActivePanel } from '@/lib/services/panel/panel-query.service';
import { deleteSchedule, saveSchedule } from '@/lib/services/setup/schedule.service';
import { listSchedules, listUnclearedSlots } from '@/lib/services/setup/setup-query.service';
import { planSync, sendSetupMessage } from '@/lib/services/setup/sync.service';

let oldPhone;

async function syncSchedules() {
  const { dependencies, panelId } = oldPhone;
  const { messages } = await planSync(dependencies, { panelId, actions: ['schedSet'] });
  await sendSetupMessage(dependencies, { panelId, plannedMessage: messages[0] });
  markDraftSent(dependencies);
  await oldPhone.pasteText('OK');
}

/** Exports from the old phone and imports on a fresh install. */
async function moveToNewPhone() {
  const dependencies = await createTestDependencies();
  await importSetupText(dependencies, await exportSetupText(oldPhone.dependencies));
  return { dependencies, database: dependencies.database, panelId: findActivePanel(dependencies.database).id };
}

function getFirstSchedule({ database, panelId }) {
  return listSchedules(database, panelId)[0];
}

function listSyncStatuses({ database, panelId }) {
  return listSchedules(database, panelId).map(schedule => schedule.syncStatus);
}

function listUnclearedPositions({ database, panelId }) {
  return listUnclearedSlots(database, panelId).map(slot => slot.position);
}

beforeEach(async () => {
  oldPhone = await createPanelFixture();
  await importSetupText(oldPhone.dependencies, SAMPLE_SETUP_TEXT);
  await syncSchedules();
});

describe('replacing a panel', () => {
  it('keeps the status of an unchanged record and resets that of a changed one', async () => {
    await importSetupText(oldPhone.dependencies, editSampleSetup(setup => setup.panels[0].schedules[1].armTime = '23:00'));

    expect(listSyncStatuses(oldPhone)).toEqual(['confirmed', 'unsent']);
  });

  it('resets the status of records that were sent with another profile', async () => {
    await importSetupText(oldPhone.dependencies, editSampleSetup(setup => setup.panels[0].profileId = 'risco-lightsys'));

    expect(listSyncStatuses(oldPhone)).toEqual(['unsent', 'unsent']);
  });

  it('warns about a removed schedule that the panel holds', async () => {
    await importSetupText(oldPhone.dependencies, editSampleSetup(setup => setup.panels[0].schedules.pop()));

    expect(listUnclearedPositions(oldPhone)).toEqual([2]);
  });

  it('does not warn about a deleted schedule that the panel has cleared since the export', async () => {
    await deleteSchedule(oldPhone.dependencies, getFirstSchedule(oldPhone));
    const text = await exportSetupText(oldPhone.dependencies);
    await syncSchedules();

    await importSetupText(oldPhone.dependencies, text);

    expect(listUnclearedPositions(oldPhone)).toEqual([]);
  });
});

describe('moving to a new phone', () => {
  it('marks confirmed records as unsent', async () => {
    expect(listSyncStatuses(await moveToNewPhone())).toEqual(['unsent', 'unsent']);
  });

  it('warns about a schedule that is deleted there', async () => {
    const newPhone = await moveToNewPhone();

    await deleteSchedule(newPhone.dependencies, getFirstSchedule(newPhone));

    expect(listUnclearedPositions(newPhone)).toEqual([1]);
  });

  it('keeps the warning about a deleted schedule', async () => {
    await deleteSchedule(oldPhone.dependencies, getFirstSchedule(oldPhone));

    expect(listUnclearedPositions(await moveToNewPhone())).toEqual([1]);
  });

  it('keeps the warning about a disabled schedule', async () => {
    await saveSchedule(oldPhone.dependencies, { ...getFirstSchedule(oldPhone), enabled: false });

    expect(listUnclearedPositions(await moveToNewPhone())).toEqual([1]);
  });

  it('does not warn about a deleted schedule that the panel has cleared', async () => {
    await deleteSchedule(oldPhone.dependencies, getFirstSchedule(oldPhone));
    await syncSchedules();

    expect(listUnclearedPositions(await moveToNewPhone())).toEqual([]);
  });
});
