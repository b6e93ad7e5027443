// The Spanish catalog. Its terms follow the glossary in docs/languages.md.
import type { Catalog } from '../en';
import { account } from './account';
import { actions } from './actions';
import { alarms } from './alarms';
import { app } from './app';
import { billing } from './billing';
import { canvas } from './canvas';
import { certificates } from './certificates';
import { connections } from './connections';
import { designer } from './designer';
import { ethernetIp } from './ethernetIp';
import { examples } from './examples';
import { faults } from './faults';
import { lock } from './lock';
import { logix } from './logix';
import { modbus } from './modbus';
import { opcUa } from './opcUa';
import { panels } from './panels';
import { pccc } from './pccc';
import { projectFiles } from './projectFiles';
import { projects } from './projects';
import { run } from './run';
import { runtime } from './runtime';
import { s7 } from './s7';
import { settings } from './settings';
import { simulated } from './simulated';
import { simulation } from './simulation';
import { sync } from './sync';
import { tagImport } from './tagImport';
import { tags } from './tags';
import { trends } from './trends';
import { validation } from './validation';
import { widgets } from './widgets';

export const es: Catalog = {
  account,
  actions,
  alarms,
  app,
  billing,
  canvas,
  certificates,
  connections,
  designer,
  ethernetIp,
  examples,
  faults,
  lock,
  logix,
  modbus,
  opcUa,
  panels,
  pccc,
  projectFiles,
  projects,
  run,
  runtime,
  s7,
  settings,
  simulated,
  simulation,
  sync,
  tagImport,
  tags,
  trends,
  validation,
  widgets,
};
