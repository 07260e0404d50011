import { startExtraServer } from './support/extraServer';
import { createPopulatedUser } from './support/populatedUser';
import { queryDatabase, signIn } from './support/sharedServer';

async function listTablesContaining(pattern: string) {
  const tables = await queryDatabase("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const matchingTables: string[] = [];
  for (const { tablename } of tables) {
    const rows = await queryDatabase(`SELECT FROM ${tablename} AS r WHERE r::text ~ $1 LIMIT 1`, [
      pattern,
    ]);
    if (rows.length > 0) matchingTables.push(tablename);
  }
  return matchingTables;
}

test('the export holds the profile and every record', async () => {
  const { user } = await createPopulatedUser();
  const listRows = async (path: string) => (await user.get(path)).body.items;

  expect((await user.get('/me/export')).body).toEqual({
    profile: user.profile,
    horses: await listRows('/horses'),
    healthRecords: await listRows('/health-records'),
    appointments: await listRows('/appointments'),
    reminders: await listRows('/reminders'),
    trainingSessions: await listRows('/training-sessions'),
  });
});

test('after account deletion, no row in any table holds its id or e-mail', async () => {
  const { user } = await createPopulatedUser();
  const { id, email } = user.profile;
  await signIn({ email, password: 'wrong' });
  await queryDatabase("INSERT INTO reset_codes VALUES ($1, $2, 'hash', 0, now())", [id, email]);
  expect(await listTablesContaining(`${id}|${email}`)).toContain('horse_photos');

  await user.delete('/me');

  expect(await listTablesContaining(`${id}|${email}`)).toEqual([]);
});

test.each(['/privacy', '/delete-account'])('%s is public and shows SUPPORT_EMAIL', async (path) => {
  const { send } = await startExtraServer({ SUPPORT_EMAIL: 'help@example.com' });

  const { body } = await send({ method: 'GET', path });

  expect(body.toString()).toContain('mailto:help@example.com');
});
