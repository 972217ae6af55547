import { type ComponentType, createContext, use } from 'react';

/** A way to sign in that gives an OpenID token. */
export type SignInProvider = {
  /** The name that the server knows it by. */
  name: string;
  label: string;
  /** For a provider that must be offered with its own button. */
  OwnButton?: ComponentType<{ onPress: () => void }>;
  /** Resolves to nothing when the person cancels. */
  getIdToken: (nonce: string) => Promise<{ idToken: string; name?: string } | undefined>;
};

/** What an entry point hands to `startApp`. */
export type Services = { serverUrl: string; signInProviders: SignInProvider[] };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Start the app through startApp.');
  return services;
}
