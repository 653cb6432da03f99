import type { Database } from '@/lib/database/database';
import type { Command, PanelEvent, Schedule } from '@/lib/database/schema';
import type { ArmState } from '@/types/panel';
import type { ScheduleTimes } from '@/types/setup';
import { findNextScheduleBoundary } from '@/lib/protocol/schedule-boundary';
import { findEvent } from '@/lib/services/event/event.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { listSchedulesWithDeleted } from '@/lib/services/setup/setup-query.service';
import { OUTPUTS } from '@/types/panel';
import { findOutstandingCommand, listCommands } from './command-query.service';

const STALE_AFTER_MS = 12 * 60 * 60 * 1000;

type StaleReason = 'age' | 'schedule';

export type ControlStatus = {
  armState: ArmState;
  /** False if the state is unknown, stale or older than an arm command. */
  isArmStateCurrent: boolean;
  /** The event that the last known arm state rests on. */
  armEvidence: PanelEvent | null;
  staleReason: StaleReason | null;
  /** An arm, home or disarm command that is newer than the last known state. */
  armCommand: Command | null;
  /** The outstanding query and output commands, newest first. */
  otherCommands: Command[];
};

/** True if the panel has held nothing but the current values of `schedule` since `instant`. */
function isSyncedSince(database: Database, schedule: Schedule, instant: number): boolean {
  if (schedule.syncStatus !== 'confirmed') {
    return !schedule.mayBeOnPanel;
  }
  return listCommands(database, schedule.syncAttempt?.commandIds ?? []).every(({ confirmedAt }) => confirmedAt !== null && confirmedAt <= instant);
}

/** The panel runs an edited, disabled or deleted schedule until it receives the change. */
function listTimesThatMayHaveRun(database: Database, armEvidence: PanelEvent): ScheduleTimes[] {
  return listSchedulesWithDeleted(database, armEvidence.panelId).flatMap((schedule) => {
    if (!isSyncedSince(database, schedule, armEvidence.at)) {
      return [schedule, ...schedule.previousTimes];
    }
    return schedule.enabled && !schedule.isDeleted ? [schedule] : [];
  });
}

function findStaleReason(database: Database, armEvidence: PanelEvent): StaleReason | null {
  const now = Date.now();
  const nextBoundary = findNextScheduleBoundary(listTimesThatMayHaveRun(database, armEvidence), armEvidence.at);
  if (nextBoundary && nextBoundary.at <= now) {
    return 'schedule';
  }
  const age = now - armEvidence.at;
  return age < 0 || age >= STALE_AFTER_MS ? 'age' : null;
}

export function getControlStatus(database: Database, panelId: string): ControlStatus {
  const panel = getPanel(database, panelId);
  const armEvidence = panel.armStateEventId === null ? null : findEvent(database, panel.armStateEventId);
  const staleReason = armEvidence && findStaleReason(database, armEvidence);
  const armCommand = findOutstandingCommand(database, panel, 'arm');
  const otherCommands = (['query', ...OUTPUTS] as const)
    .map(target => findOutstandingCommand(database, panel, target))
    .filter(command => command !== null)
    .sort((first, second) => second.sequence - first.sequence);

  return {
    armState: panel.armState,
    isArmStateCurrent: armEvidence !== null && staleReason === null && armCommand === null,
    armEvidence,
    staleReason,
    armCommand,
    otherCommands,
  };
}
