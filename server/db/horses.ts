import { empty } from 'sql-template-tag';
import * as z from 'zod';
import { buildTextSchema, idSchema, MAX_LENGTH } from '@domain/fields';
import type { Horse, HorseFields } from '@domain/horse';
import type { SortOrder } from './paging';
import { Store } from './store';

const BY_NAME: SortOrder = {
  keySchema: z.object({ name: buildTextSchema(MAX_LENGTH.name), id: idSchema }),
  direction: 'ASC',
};

export const horseStore = new Store<HorseFields, Horse>({
  tableName: 'horses',
  fieldNames: ['name', 'birthYear', 'breed', 'gender', 'trainer', 'photoFileId'],
  buildConditions: () => empty,
  getSortOrder: () => BY_NAME,
});
