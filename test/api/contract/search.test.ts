import type { TestUser } from '../../support/testUser';
import { CONTRACT_TARGETS } from '../support/sharedServer';

const NOTES = ['First piaffé steps 🐴', 'Gave 100% today', 'Didn’t\nsettle', 'Große Tour', 'Рысь'];

describe.each(CONTRACT_TARGETS)('session filters on the $name', ({ createUser }) => {
  let user: TestUser;

  beforeAll(async () => {
    user = await createUser();
    const horseId = (await user.createHorse()).id;
    for (const notes of NOTES) await user.createSession({ horseId, notes });
    await user.createSession({ horseId, type: 'hack', notes: 'Woods' });
  });

  const listNotes = async (query) =>
    (await user.listAll('/training-sessions', query)).map(({ notes }) => notes);

  test.each([
    [' PIAFFE ', NOTES[0]],
    ['piaffe\u0301  steps', NOTES[0]],
    ['🐴', NOTES[0]],
    ['%', NOTES[1]],
    ["didn't settle", NOTES[2]],
    ['grosse', NOTES[3]],
    ['рысь', NOTES[4]],
  ])('q=%j matches only %j', async (q, expected) => {
    expect(await listNotes({ q })).toEqual([expected]);
  });

  test.each(['_', '.*', '\\', "' OR 1=1 --"])('q=%j is literal text', async (q) => {
    expect(await listNotes({ q })).toEqual([]);
  });

  test('type matches only sessions of that type', async () => {
    expect(await listNotes({ type: 'hack' })).toEqual(['Woods']);
  });
});
