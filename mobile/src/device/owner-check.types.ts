/** Has the device confirm that its owner is the one holding it: by face, fingerprint or the device's own passcode. */
export type OwnerCheck = {
  /** A browser has to be given a credential first. A phone's screen lock is simply there. */
  needsEnrolling: boolean;
  isAvailable: () => Promise<boolean>;
  /** Checks once, and gives what `verify` needs from then on. Nothing if the person declines. */
  enrol: (email: string) => Promise<string | undefined>;
  verify: (credential: string | undefined) => Promise<boolean>;
  /** Where a screen lock is set. A browser has no such place. */
  openSettings?: () => Promise<void>;
};
