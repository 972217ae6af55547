import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase } from '../../dev/postgres.ts';

export async function throwAwayDatabase() {
  const name = `godwit_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await createDatabase(name), drop: () => dropDatabase(name) };
}
