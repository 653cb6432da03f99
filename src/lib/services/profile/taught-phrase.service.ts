import type { ProfileRequest } from './profile.service';
import type { Database } from '@/lib/database/database';
import type { PanelEvent } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { Ingestion } from '@/lib/services/message/message.service';
import type { TaughtPhrase } from '@/types/profile';
import { UserFacingError } from '@/lib/errors';
import { MEANING_FIELDS } from '@/lib/protocol/parser/meanings';
import { isBareAcknowledgement } from '@/lib/protocol/parser/parse-message';
import { findTaughtPhrase } from '@/lib/protocol/parser/taught-phrases';
import { assertTimeIsNotInFuture, findEvent } from '@/lib/services/event/event.service';
import { readStates } from '@/lib/services/event/reported-state.service';
import { reinterpretEvent } from '@/lib/services/message/message-reinterpretation.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { getProfile, listPanelsUsingProfile } from './profile-query.service';
import { authorizeProfileChange, writeProfile } from './profile.service';

type TeachingInput = Omit<TaughtPhrase, 'text'> & { eventId: string };

function getEvent(database: Database, eventId: string): PanelEvent {
  const event = findEvent(database, eventId);
  if (!event) {
    throw new UserFacingError('profiles.teaching.missingEvent.title', `No event has eventId ${eventId}`);
  }
  return event;
}

function listOtherPhrases(database: Database, profileId: string, text: string): TaughtPhrase[] {
  const { taughtPhrases } = getProfile(database, profileId);
  const matchingPhrase = findTaughtPhrase(taughtPhrases, text);
  return taughtPhrases.filter(phrase => phrase !== matchingPhrase);
}

/** Returns the events with the text of `phrase` that are the evidence for a state of a panel that uses the profile. */
function listEvidenceEvents(database: Database, profileId: string, phrase: TaughtPhrase): PanelEvent[] {
  const states = listPanelsUsingProfile(database, profileId).flatMap(panel => readStates(database, { panelId: panel.id, zoneCode: phrase.zoneCode }));
  const eventIds = new Set(states.flatMap(state => state.eventId ?? []));
  return [...eventIds].map(eventId => getEvent(database, eventId)).filter(event => findTaughtPhrase([phrase], event.rawText));
}

/** Saves the meaning of an event's text in its panel's profile, and reads that event again. */
export async function teachPhrase(dependencies: AppDependencies, { eventId, meaning, zoneCode }: TeachingInput): Promise<Ingestion> {
  const { database } = dependencies;
  const { panelId, rawText, at } = getEvent(database, eventId);
  assertTimeIsNotInFuture(at);
  if (MEANING_FIELDS[meaning].armState && isBareAcknowledgement(rawText)) {
    throw new UserFacingError('profiles.errors.bareAcknowledgement', `A bare acknowledgement cannot have meaning ${meaning}`);
  }
  const request = { panelId, profileId: getPanel(database, panelId).profileId };
  await authorizeProfileChange(dependencies, request);

  return database.transaction((transaction) => {
    const phrase = { text: rawText, meaning, zoneCode };
    const profile = writeProfile(transaction, request, { taughtPhrases: [...listOtherPhrases(transaction, request.profileId, rawText), phrase] });
    const otherEvents = listEvidenceEvents(transaction, profile.id, phrase).filter(event => event.id !== eventId);
    const ingestion = reinterpretEvent(transaction, getEvent(transaction, eventId));
    otherEvents.forEach(event => reinterpretEvent(transaction, event));
    return ingestion;
  });
}

/** Removes `phrase`, and reads again each event that is still evidence for a state because of it. */
export async function removePhrase(dependencies: AppDependencies, input: ProfileRequest & { phrase: TaughtPhrase }): Promise<void> {
  const { profileId, phrase } = input;
  await authorizeProfileChange(dependencies, input);

  dependencies.database.transaction((transaction) => {
    writeProfile(transaction, input, { taughtPhrases: listOtherPhrases(transaction, profileId, phrase.text) });
    listEvidenceEvents(transaction, profileId, phrase).forEach(event => reinterpretEvent(transaction, event));
  });
}
