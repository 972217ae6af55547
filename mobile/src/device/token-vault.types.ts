export type Tokens = { userId: string; accessToken: string; refreshToken?: string };

export type TokenVault = {
  /** Whether the refresh token lives in an HttpOnly cookie, out of the app's reach. */
  usesCookie: boolean;
  read: () => Promise<Tokens | undefined>;
  write: (tokens: Tokens | undefined) => Promise<void>;
};
