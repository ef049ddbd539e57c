import backup from './backup.json';
import calendar from './calendar.json';
import capture from './capture.json';
import common from './common.json';
import compose from './compose.json';
import context from './context.json';
import entry from './entry.json';
import errors from './errors.json';
import insights from './insights.json';
import lock from './lock.json';
import memories from './memories.json';
import otherApps from './other-apps.json';
import recovery from './recovery.json';
import reminder from './reminder.json';
import search from './search.json';
import settings from './settings.json';
import timeline from './timeline.json';

export const en = {
  backup,
  calendar,
  capture,
  common,
  compose,
  context,
  entry,
  errors,
  insights,
  lock,
  memories,
  otherApps,
  recovery,
  reminder,
  search,
  settings,
  timeline,
};
