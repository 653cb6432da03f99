import type { Concept, GrammarRule } from '@/lib/protocol/parser/terms';

const SWITCHED_ON: Concept[] = ['on', 'activated', 'enabled', 'connected'];
const SWITCHED_OFF: Concept[] = ['off', 'deactivated', 'disabled', 'disconnected'];

export const REPLY_RULES: GrammarRule[] = [
  // "Relay 2 is on"
  [['relay'], ['relay', 'number', 'status', 'set', 'changedTo'], 'relay'],
  [['relay'], SWITCHED_ON, 'relayOn'],
  [['relay'], SWITCHED_OFF, 'relayOff'],
  [['rfidSwitch'], ['relay', 'status', 'set', 'changedTo'], 'rfidSwitch'],
  [['rfidSwitch'], SWITCHED_ON, 'rfidOn'],
  [['rfidSwitch'], SWITCHED_OFF, 'rfidOff'],
  [['relayOn', 'rfidOn'], ['off'], 'setting'],

  // "Card 2", "timer 1", "phone number 3", "30 seconds"
  [['card'], ['card', 'number', 'phoneNumber'], 'card'],
  [['timer'], ['number', 'phoneNumber'], 'timer'],
  [['phoneNumber'], ['phoneNumber', 'number'], 'phoneNumber'],
  [['number'], ['timeUnit'], 'duration'],

  // "Power failure SMS: on", "message 1: …", "output 1: system armed"
  [['entry'], ['number'], 'setting'],
  [['relay'], ['system', 'partition'], 'setting'],
  [['setting'], ['on', 'enabled'], 'enabled'],
  [['setting'], ['off', 'disabled'], 'disabled'],

  // "Not saved", "not connected"
  [['negation', 'no'], ['success', 'accepted', 'saved', 'good'], 'failure'],
  [['negation', 'no'], ['connected'], 'disconnected'],
];
