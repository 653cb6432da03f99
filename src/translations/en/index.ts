import camera from './camera.json';
import commands from './commands.json';
import common from './common.json';
import control from './control.json';
import eventTitles from './event-titles.json';
import events from './events.json';
import panels from './panels.json';
import paste from './paste.json';

export const en = {
  camera,
  commands,
  common,
  control,
  eventTitles,
  events,
  panels,
  paste,
};
