import { randomUUID } from 'node:crypto';
import { SAMPLE_FIELDS, type TestUser } from '../../support/testUser';
import { CONTRACT_TARGETS } from '../support/sharedServer';

const COLLECTION_CASES = [
  { path: '/horses', nullableField: 'breed', value: 'Connemara' },
  { path: '/health-records', nullableField: 'followUpDate', value: '2099-01-01' },
  { path: '/training-sessions', nullableField: 'durationMin', value: 45 },
  { path: '/appointments', nullableField: 'provider', value: 'Tom' },
  { path: '/reminders', nullableField: 'endDate', value: '2099-01-01' },
] as const;

describe.each(CONTRACT_TARGETS)('the $name', ({ createUser }) => {
  let user: TestUser;
  let horseId: string;

  beforeEach(async () => {
    user = await createUser();
    horseId = (await user.createHorse()).id;
  });

  describe.each(COLLECTION_CASES)('$path', ({ path, nullableField, value }) => {
    const createRow = (fields = {}) => user.createRow(path, { horseId, ...fields });

    test('reads back a created row', async () => {
      const row = await createRow();

      expect(row).toMatchObject({ ...SAMPLE_FIELDS[path], [nullableField]: null });
      expect((await user.get(`${path}/${row.id}`)).body).toEqual(row);
    });

    test('ignores server-owned fields in a body', async () => {
      const row = await createRow({ ownerId: randomUUID(), createdAt: '1999-01-01T00:00:00Z' });

      expect(row.ownerId).toBe(user.profile.id);
      expect(row.createdAt).toMatch(/^2\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
    });

    test('a repeated create leaves one row with the later values', async () => {
      const row = await createRow({ id: randomUUID() });

      const repeated = await user.post(path, { ...row, [nullableField]: value });

      const { items } = (await user.get(path)).body;
      expect(repeated.status).toBe(200);
      expect(items.filter(({ id }) => id === row.id)).toMatchObject([{ [nullableField]: value }]);
    });

    test('PATCH keeps an omitted field', async () => {
      const { id } = await createRow({ [nullableField]: value });

      expect((await user.patch(`${path}/${id}`, {})).body[nullableField]).toBe(value);
    });

    test('PATCH clears a field that is null', async () => {
      const { id } = await createRow({ [nullableField]: value });

      const { body } = await user.patch(`${path}/${id}`, { [nullableField]: null });

      expect(body[nullableField]).toBeNull();
    });

    test('a deleted row returns 404', async () => {
      const { id } = await createRow();

      expect((await user.delete(`${path}/${id}`)).status).toBe(204);
      expect((await user.get(`${path}/${id}`)).status).toBe(404);
    });

    test('a malformed id returns 404', async () => {
      expect((await user.get(`${path}/not-a-uuid`)).status).toBe(404);
    });

    test('creating with the id of another user’s row leaves that row unchanged', async () => {
      const row = await createRow();
      const otherUser = await createUser();
      const otherHorse = await otherUser.createHorse();

      await otherUser.createRow(path, {
        id: row.id,
        horseId: otherHorse.id,
        [nullableField]: value,
      });

      expect((await user.get(`${path}/${row.id}`)).body).toEqual(row);
    });
  });

  describe.each(COLLECTION_CASES.slice(1))('$path and its horse', ({ path }) => {
    test('rejects another user’s horse', async () => {
      const otherUser = await createUser();

      expect(await otherUser.post(path, { ...SAMPLE_FIELDS[path], horseId })).toMatchObject({
        status: 422,
        body: { fields: { horseId: 'Choose one of your horses.' } },
      });
    });

    test('filters by horse', async () => {
      const expected = await user.createRow(path, { horseId });
      await user.createRow(path, { horseId: (await user.createHorse()).id });

      expect((await user.get(path, { horseId })).body.items).toEqual([expected]);
    });

    test('deleting the horse deletes its entries', async () => {
      await user.createRow(path, { horseId });

      await user.delete(`/horses/${horseId}`);

      expect((await user.get(path)).body).toEqual({ items: [], nextCursor: null });
    });
  });
});
