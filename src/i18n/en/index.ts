import capture from './capture.json';
import common from './common.json';
import compose from './compose.json';
import context from './context.json';
import entry from './entry.json';
import errors from './errors.json';
import recovery from './recovery.json';
import settings from './settings.json';
import timeline from './timeline.json';

export const en = {
  capture,
  common,
  compose,
  context,
  entry,
  errors,
  recovery,
  settings,
  timeline,
};
