import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSqlConnection } from './sql';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('does not share its native connection with an earlier mount of the app', async () => {
  await openDeviceSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('wakaba.db', { useNewConnection: true });
});
