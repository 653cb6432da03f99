import type { TFunction } from 'i18next';
import type { RowContentProps } from '@/components/ui';
import type { EventContent } from '@/lib/i18n/describe-event';
import type { PhraseMeaning } from '@/types/profile';
import { getEventAppearance } from '@/components/base/event-appearance';
import { MEANING_FIELDS } from '@/lib/protocol/parser/meanings';

const BLANK_EVENT: EventContent = {
  panelId: '',
  type: 'other',
  source: 'paste',
  zoneCode: null,
  sensorName: null,
  rfidSlot: null,
  rawText: '',
  armState: null,
  outputs: {},
  doorState: null,
  recoveredFault: null,
  isRejection: false,
  commandId: null,
  at: 0,
};

/** A meaning has the icon and title of the event that it creates, except where two meanings create the same event. */
export function getMeaningAppearance(meaning: PhraseMeaning, t: TFunction): RowContentProps {
  const appearance = getEventAppearance({ ...BLANK_EVENT, ...MEANING_FIELDS[meaning] }, t);
  if (meaning === 'armed' || meaning === 'acknowledgement' || meaning === 'other') {
    return { ...appearance, title: t(`profiles.meanings.${meaning}.title`), subtitle: t(`profiles.meanings.${meaning}.description`) };
  }
  return appearance;
}
