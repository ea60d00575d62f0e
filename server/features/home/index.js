import { STAFF } from '../../../domain/roles.js';
import { readHome } from './home.js';

const routes = [
  {
    method: 'GET',
    url: '/home',
    access: STAFF,
    summary: "Today's work for your role",
    read: (db, { caller }) => readHome(db, caller),
  },
];

export default { name: 'home', routes };
