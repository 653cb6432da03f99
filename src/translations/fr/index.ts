import alarmResponse from './alarm-response.json';
import alertLink from './alert-link.json';
import alertNumbers from './alert-numbers.json';
import appLock from './app-lock.json';
import backup from './backup.json';
import camera from './camera.json';
import commands from './commands.json';
import common from './common.json';
import contactId from './contact-id.json';
import control from './control.json';
import eventTitles from './event-titles.json';
import events from './events.json';
import faults from './faults.json';
import help from './help.json';
import panels from './panels.json';
import paste from './paste.json';
import profiles from './profiles.json';
import rfidCards from './rfid-cards.json';
import schedules from './schedules.json';
import settings from './settings.json';
import simStatus from './sim-status.json';
import sync from './sync.json';
import zones from './zones.json';

export const fr = {
  alarmResponse,
  alertLink,
  alertNumbers,
  appLock,
  backup,
  camera,
  commands,
  common,
  contactId,
  control,
  eventTitles,
  events,
  faults,
  help,
  panels,
  paste,
  profiles,
  rfidCards,
  schedules,
  settings,
  simStatus,
  sync,
  zones,
};
