import { routes } from './routes.js';
import { announceDueTasks } from './tasks.js';

export default { name: 'tasks', routes, jobs: [announceDueTasks] };
