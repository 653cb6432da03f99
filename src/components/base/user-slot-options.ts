import { USER_SLOTS } from '@/types/panel';

export const USER_SLOT_OPTIONS = USER_SLOTS.map(slot => ({ value: slot, title: String(slot) }));
