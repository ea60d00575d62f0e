import accounts from './accounts.json';
import approvals from './approvals.json';
import calls from './calls.json';
import checklist from './checklist.json';
import common from './common.json';
import coupons from './coupons.json';
import home from './home.json';
import inbox from './inbox.json';
import intake from './intake.json';
import leads from './leads.json';
import library from './library.json';
import offline from './offline.json';
import pool from './pool.json';
import reports from './reports.json';
import rules from './rules.json';
import selling from './selling.json';
import tasks from './tasks.json';
import team from './team.json';
import upkeep from './upkeep.json';

/** One file an area, merged key by key. */
export const ENGLISH = [
  accounts,
  approvals,
  calls,
  checklist,
  common,
  coupons,
  home,
  inbox,
  intake,
  leads,
  library,
  offline,
  pool,
  reports,
  rules,
  selling,
  tasks,
  team,
  upkeep,
];
