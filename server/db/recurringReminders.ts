import sql from 'sql-template-tag';
import * as z from 'zod';
import { idSchema, instantSchema } from '@domain/fields';
import type { RecurringReminder, RecurringReminderFields } from '@domain/recurringReminder';
import type { SortOrder } from './paging';
import { buildOptionalCondition } from './statements';
import { Store } from './store';

const EARLIEST_FIRST: SortOrder = {
  keySchema: z.object({ firstAt: instantSchema, id: idSchema }),
  direction: 'ASC',
};

export const recurringReminderStore = new Store<RecurringReminderFields, RecurringReminder>({
  tableName: 'recurring_reminders',
  fieldNames: [
    'horseId',
    'title',
    'firstAt',
    'firstAtLocal',
    'repeat',
    'intervalWeeks',
    'endDate',
    'active',
  ],
  buildConditions: ({ horseId }) => buildOptionalCondition(sql`horse_id = ${horseId}`),
  getSortOrder: () => EARLIEST_FIRST,
});
