import type { Tokens, TokenVault } from './token-vault.types';

let held: Tokens | undefined;

export const tokenVault: TokenVault = {
  usesCookie: true,
  read: async () => held,
  async write(tokens) {
    held = tokens;
  },
};
