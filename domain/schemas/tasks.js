import { z } from 'zod';
import { id, instant, requiredText } from './fields.js';

export const TASK_VIEWS = ['today', 'overdue', 'upcoming', 'done'];

const fields = z.object({ title: requiredText(200), dueAt: instant });

export const taskSchema = fields.extend({ leadId: id.nullish(), userId: id.nullish() });
export const taskChangeSchema = fields.extend({ done: z.boolean() }).partial();
