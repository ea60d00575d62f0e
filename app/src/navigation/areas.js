import accounts from '../screens/Accounts';
import home from '../screens/Home';
import leads from '../screens/Leads';
import menu from '../screens/Menu';
import pool from '../screens/Pool';

/**
 * Each folder of `screens/` describes itself in its `index.js`, and menus follow this order.
 * - `screens`: by name, `{ path, roles, component?, icon?, tone?, tabFor? }`. With an icon it is in the menu, and for the
 *   roles in `tabFor` in the bottom bar. Without a `component`, `<Name>Screen` comes from the area's `load()` on demand.
 * - What it adds to other areas' screens: `leadActions`, `leadPanels` and `orderPanels` (components given the record),
 *   `bulkActions`, `homePanels`, `homeActions`, `timeline` and `notices`.
 */
export const AREAS = [home, pool, leads, accounts, menu];
