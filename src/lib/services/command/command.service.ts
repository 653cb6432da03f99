import type { Database } from '@/lib/database/database';
import type { Command } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { ControlAction } from '@/types/command';
import type { OneKeyMode } from '@/types/panel';
import { createId } from '@/lib/database/create-id';
import { commands } from '@/lib/database/schema';
import { CancellationError, ComposerError, UserFacingError } from '@/lib/errors';
import { CONTROL_TARGETS } from '@/lib/protocol/control-actions';
import { renderControlText } from '@/lib/protocol/control-text';
import { PASSWORD_MASK } from '@/lib/protocol/redaction';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { authenticateIfAppLockIsEnabled } from '@/lib/services/security/access.service';
import { getPasswordForTemplate } from '@/lib/services/security/password.service';
import { cancelDraft, findDraft } from './command-state.service';

type DraftValues = Pick<typeof commands.$inferInsert, 'panelId' | 'action' | 'target' | 'subjects' | 'oneKeyMode' | 'text'>;

type ControlRequest = {
  panelId: string;
  action: ControlAction;
  /** Defaults to the panel's mode. "Send again" passes the mode of the original command. */
  oneKeyMode?: OneKeyMode | null;
};

/** Stores a draft, whose `text` must be masked. One draft at a time means one composer at a time. */
export function insertDraft(database: Database, values: DraftValues): Command {
  if (findDraft(database)) {
    throw new CancellationError(`Cannot draft action ${values.action} while another draft is unanswered`);
  }
  return database.insert(commands).values({ ...values, id: createId(), state: 'draft', createdAt: Date.now() }).returning().get();
}

/** Opens the composer for the stored draft. The draft remains unless the composer is cancelled or fails. */
export async function openComposer(dependencies: AppDependencies, simNumber: string, text: string): Promise<void> {
  const result = await dependencies.smsComposer.send(simNumber, text).catch(() => {
    cancelDraft(dependencies);
    throw new ComposerError();
  });
  if (result === 'cancelled') {
    cancelDraft(dependencies);
  }
}

export async function sendControlCommand(dependencies: AppDependencies, request: ControlRequest): Promise<void> {
  const { database } = dependencies;
  const { panelId, action } = request;
  const panel = getPanel(database, panelId);
  const template = getProfile(database, panel.profileId).templates[action];
  if (template === '') {
    throw new UserFacingError('commands.noTemplate', `Profile ${panel.profileId} has no template for action ${action}`);
  }
  const password = await getPasswordForTemplate(dependencies, panelId, template);
  if (action === 'disarm') {
    await authenticateIfAppLockIsEnabled(dependencies);
  }

  const values = { userSlot: panel.userSlot, oneKeyMode: request.oneKeyMode ?? panel.oneKeyMode };
  insertDraft(database, {
    panelId,
    action,
    target: CONTROL_TARGETS[action],
    oneKeyMode: action === 'oneKey' ? values.oneKeyMode : null,
    text: renderControlText(template, values, PASSWORD_MASK),
  });
  await openComposer(dependencies, panel.simNumber, renderControlText(template, values, password));
}
