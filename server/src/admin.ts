// The operator's commands. They take the server's own settings, and are run while it is stopped.
import { formatCount } from '@godwit/core/format';

import { createKeyring } from './crypto/keyring.ts';
import type { Stores } from './services.ts';
import { readNewMasterKey, readSettings } from './settings.ts';
import { openStores } from './stores.ts';
import { finishRestore } from './upkeep/finish-restore.ts';
import { rotateMasterKey } from './upkeep/rotate-key.ts';

const COMMANDS: Record<string, (stores: Stores) => Promise<string>> = {
  async 'rotate-key'({ db, keyring }) {
    const count = await rotateMasterKey(db, keyring, createKeyring(readNewMasterKey(process.env)));
    return `Moved ${formatCount(count, 'account')} to the new key. Start the server with it as MASTER_KEY.`;
  },
  async 'finish-restore'(stores) {
    const missing = await finishRestore(stores);
    return `Ready to start, with ${formatCount(missing, 'file')} missing. Devices will send what the backup lacks.`;
  },
};

async function run(name: string): Promise<void> {
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(`Name a command: ${Object.keys(COMMANDS).join(' or ')}.`);
  const stores = await openStores(readSettings(process.env));
  console.log(await COMMANDS[name](stores));
  await stores.db.end();
}

run(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
