import type { Database } from '@/lib/database/database';
import type { Command, PanelEvent, Schedule } from '@/lib/database/schema';
import type { ArmState } from '@/types/panel';
import { and, eq, or } from 'drizzle-orm';
import { schedules } from '@/lib/database/schema';
import { findNextScheduleBoundary } from '@/lib/protocol/schedule-boundary';
import { findEvent } from '@/lib/services/event/event.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { OUTPUTS } from '@/types/panel';
import { findOutstandingCommand } from './command-query.service';

const STALE_AFTER_MS = 12 * 60 * 60 * 1000;

export type StaleReason = 'age' | 'schedule';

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

/** Includes a deleted or disabled schedule that the panel may still hold. */
function listSchedulesThatMayRun(database: Database, panelId: string): Schedule[] {
  const isActive = and(eq(schedules.enabled, true), eq(schedules.isDeleted, false));
  return database.select().from(schedules).where(and(eq(schedules.panelId, panelId), or(isActive, eq(schedules.mayBeOnPanel, true)))).all();
}

function findStaleReason(database: Database, armEvidence: PanelEvent): StaleReason | null {
  const now = Date.now();
  const nextBoundary = findNextScheduleBoundary(listSchedulesThatMayRun(database, armEvidence.panelId), armEvidence.at);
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
