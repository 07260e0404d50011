import { insertRows } from '../support/bulkInsert';
import { getDayFromToday, type TestUser } from '../support/testUser';
import { createUser, databaseUrl } from './support/sharedServer';

let user: TestUser;
let horseId: string;

beforeEach(async () => {
  user = await createUser();
  horseId = (await user.createHorse({ name: 'Zoë' })).id;
});

const readCsvLines = async (query = {}) =>
  (await user.get('/training-sessions/export', query)).body.toString().split('\r\n').slice(0, -1);

test('the file has a byte order mark, a header, and names in words', async () => {
  await user.createSession({ horseId, durationMin: 45, notes: 'Calm' });

  expect(await readCsvLines()).toEqual([
    '\ufeffDate,Horse,Type,Duration (min),Rating,Notes',
    '"2026-03-10","Zoë","Flat Work",45,6,"Calm"',
  ]);
});

test('a note with a comma, a quote and a line break is one cell', async () => {
  await user.createSession({ horseId, notes: 'Good, "forward"\nwalk' });

  expect((await readCsvLines())[1]).toBe(
    '"2026-03-10","Zoë","Flat Work",,6,"Good, ""forward""\nwalk"',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name and note %s stay text', async (text) => {
  await user.patch(`/horses/${horseId}`, { name: text });
  await user.createSession({ horseId, notes: text });

  expect((await readCsvLines())[1]).toBe(`"2026-03-10","'${text}","Flat Work",,6,"'${text}"`);
});

test('the list’s filters apply', async () => {
  await user.createSession({ horseId, type: 'hack' });
  await user.createSession({ horseId, type: 'poles' });

  expect((await readCsvLines({ type: 'hack' })).slice(1)).toEqual([
    expect.stringContaining('Hack'),
  ]);
});

describe('with 600 sessions', () => {
  beforeEach(async () => {
    const sessions = Array.from({ length: 600 }, (_, index) => ({
      horseId,
      type: 'hack',
      date: getDayFromToday(-index),
      rating: 5,
      notes: `Session ${index}`,
    }));
    await insertRows(databaseUrl, 'training_sessions', user.profile.id, sessions);
  });

  test('the oldest opens', async () => {
    const { id } = (await user.listAll('/training-sessions')).at(-1);

    expect((await user.get(`/training-sessions/${id}`)).body.notes).toBe('Session 599');
  });

  test('the totals and both exports count 600', async () => {
    expect((await user.get('/training-sessions/stats')).body.count).toBe(600);
    expect((await readCsvLines()).slice(1)).toHaveLength(600);
    expect((await user.get('/me/export')).body.trainingSessions).toHaveLength(600);
  });
});
