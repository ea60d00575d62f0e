import accounts from './accounts.json';
import common from './common.json';
import home from './home.json';
import leads from './leads.json';
import pool from './pool.json';

/** One file an area, merged key by key. */
export const ENGLISH = [common, accounts, home, leads, pool];
