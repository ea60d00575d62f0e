import accounts from '../screens/Accounts';
import approvals from '../screens/Approvals';
import calls from '../screens/Calls';
import checklist from '../screens/Checklist';
import coupons from '../screens/Coupons';
import home from '../screens/Home';
import inbox from '../screens/Inbox';
import intake from '../screens/Intake';
import leads from '../screens/Leads';
import library from '../screens/Library';
import menu from '../screens/Menu';
import offline from '../screens/Offline';
import pool from '../screens/Pool';
import reports from '../screens/Reports';
import rules from '../screens/Rules';
import selling from '../screens/Selling';
import tasks from '../screens/Tasks';
import team from '../screens/Team';
import upkeep from '../screens/Upkeep';

/**
 * Each folder of `screens/` describes itself in its `index.js`, and the bottom bar follows this order.
 * - `screens`: by name, `{ path, roles, component?, icon?, tone?, tabFor? }`. With an icon it is in the menu (see menu.js),
 *   and for the roles in `tabFor` in the bottom bar. Without a `component`, `<Name>Screen` comes from the area's
 *   `load()` on demand.
 * - What it adds to other areas' screens: `leadActions`, `otherLeadActions` (the rarer ones), `leadPanels` and
 *   `orderPanels`, which are components given the record; `approvalDetails`, `bulkActions`,
 *   `homePanels`, `homeActions`, `timeline` and `notices`. `background` components stay mounted while signed in.
 */
export const AREAS = [
  home,
  checklist,
  pool,
  leads,
  tasks,
  approvals,
  selling,
  coupons,
  reports,
  library,
  calls,
  intake,
  rules,
  team,
  inbox,
  offline,
  upkeep,
  accounts,
  menu,
];
