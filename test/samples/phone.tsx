// Run by make.ts under jest: the phone's own storage code takes in the account, loses the network, and is copied out.
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesOf } from '@godwit/core/files';
import axios from 'axios';
import { Storage } from 'expo-sqlite/kv-store';

import { useSession } from '@/api/session';
import { openShelf } from '@/data/files/shelf';
import { openData } from '@/data/open-data';
import { openDeviceKey } from '@/device/device-key';
import { tokenVault } from '@/device/token-vault';
import { useThemeChoice } from '@/theme/theme';

import { files } from '../support/native/file-system.ts';
import { databases } from '../support/native/sqlite.ts';

const folder = process.env.SAMPLE_FOLDER;

test('a phone holds the account and two unsent changes', async () => {
  const { pull, plainFiles, unsent, refreshToken } = JSON.parse(readFileSync(join(folder, 'contents.json'), 'utf8'));
  const bytesOf = (base64) => new Uint8Array(Buffer.from(base64, 'base64'));
  const [secrets, settings] = [
    jest.spyOn(jest.requireMock('expo-secure-store'), 'setItemAsync'),
    jest.spyOn(Storage, 'setItemSync'),
  ];
  const user = pull.changes.find(({ entity }) => entity === 'users').record;
  useSession.setState({ user });
  useThemeChoice.setState({ choice: 'dark' });
  await tokenVault.write({ userId: user.id, accessToken: 'expired', refreshToken });

  const shelf = await openShelf(user.id, await openDeviceKey(user.id));
  for (const { entity, record } of pull.changes)
    for (const file of filesOf(entity, record, record)) await shelf.keep(file, bytesOf(plainFiles[file.path]));
  axios.defaults.adapter = async (config) => ({ data: pull, status: 200, headers: {}, config });
  const data = await openData('http://localhost', user);
  await data.sync();
  await data.save('flights', { ...unsent.flight, id: randomUUID() });
  await data.files.save('documents', { ...unsent.document, id: randomUUID() }, { file: bytesOf(unsent.file) });
  expect(data.state.getState().queue).toHaveLength(2);
  await data.close();

  const inBase64 = (entries) =>
    Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]));
  for (const [name, db] of databases) writeFileSync(join(folder, name), db.export());
  const phone = {
    secrets: Object.fromEntries(secrets.mock.calls),
    settings: Object.fromEntries(settings.mock.calls),
    databases: [...databases.keys()],
    files: inBase64([...files]),
  };
  writeFileSync(join(folder, 'phone.json'), JSON.stringify(phone));
});
