import { readSecret, writeSecret } from './secure-store';
import type { Tokens, TokenVault } from './token-vault.types';

const NAME = 'godwit.tokens';

export const tokenVault: TokenVault = {
  usesCookie: false,
  async read() {
    const stored = await readSecret(NAME);
    return stored ? (JSON.parse(stored) as Tokens) : undefined;
  },
  write: (tokens) => writeSecret(NAME, tokens && JSON.stringify(tokens)),
};
