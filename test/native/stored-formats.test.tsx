// A phone that last ran an earlier release opens its store with today's code.
import { filesOf } from '@godwit/core/files';
import { ENTITIES } from '@godwit/core/records';
import axios from 'axios';
import { setItemAsync } from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import initSql from 'sql.js/dist/sql-wasm-inline.js';

import { useSession } from '@/api/session';
import { openData } from '@/data/open-data';
import { tokenVault } from '@/device/token-vault';
import { useThemeChoice } from '@/theme/theme';

import { files } from '../support/native/file-system.ts';
import { databases } from '../support/native/sqlite.ts';
import { byId, storedSamples } from '../support/stored-samples.ts';

const inBase64 = (bytes) => Buffer.from(bytes).toString('base64');

async function fillPhone({ json, read }) {
  const [phone, { Database }] = [json('phone.json'), await initSql()];
  for (const [name, secret] of Object.entries(phone.secrets)) await setItemAsync(name, secret);
  for (const [name, setting] of Object.entries(phone.settings)) Storage.setItemSync(name, setting);
  for (const [uri, base64] of Object.entries(phone.files)) files.set(uri, Buffer.from(base64, 'base64'));
  for (const name of phone.databases) databases.set(name, new Database(new Uint8Array(read(name))));
  await Promise.all([useSession, useThemeChoice].map(({ persist }) => persist.rehydrate()));
}

test.each(storedSamples())('a store from $release opens whole with no network', async (sample) => {
  const { pull, plainFiles, unsent, refreshToken } = sample;
  axios.defaults.adapter = () => Promise.reject(new Error('There is no network.'));
  await fillPhone(sample);
  expect(useThemeChoice.getState().choice).toBe('dark');
  expect(await tokenVault.read()).toMatchObject({ refreshToken });

  const data = await openData('http://localhost', useSession.getState().user);
  try {
    for (const entity of ENTITIES) expect(byId(data.engine.list(entity))).toMatchObject(byId(sample.records(entity)));
    expect(data.engine.progress()).toMatchObject({ cursor: pull.cursor, epoch: pull.epoch });
    const { queue } = data.state.getState();
    expect(queue).toMatchObject([{ record: unsent.flight }, { record: unsent.document }]);

    const [[visa], [photo]] = [sample.records('documents'), sample.records('photos')];
    expect(inBase64(await data.files.read('documents', queue[1].record))).toBe(unsent.file);
    expect(inBase64(await data.files.read('documents', visa))).toBe(plainFiles[visa.filePath]);
    for (const file of filesOf('photos', photo, photo))
      expect(inBase64(files.get(await data.files.uriOf(file)))).toBe(plainFiles[file.path]);
  } finally {
    await data.close();
  }
});
