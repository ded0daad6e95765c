import { account } from './account';
import { board } from './board';
import { calendar } from './calendar';
import { chat } from './chat';
import { classification } from './classification';
import { common } from './common';
import { documentDetail } from './documentDetail';
import { documents } from './documents';
import { editor } from './editor';
import { errors } from './errors';
import { groups } from './groups';
import { members } from './members';
import { notifications } from './notifications';
import { progress } from './progress';
import { record } from './record';
import { search } from './search';
import { settings } from './settings';
import { signIn } from './signIn';
import { sync } from './sync';
import { tasks } from './tasks';
import { transfer } from './transfer';
import { ui } from './ui';
import { validation } from './validation';

export const en = {
  account,
  board,
  calendar,
  chat,
  classification,
  common,
  documentDetail,
  documents,
  editor,
  errors,
  groups,
  members,
  notifications,
  progress,
  record,
  search,
  settings,
  signIn,
  sync,
  tasks,
  transfer,
  ui,
  validation,
};
