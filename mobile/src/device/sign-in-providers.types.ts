/** A provider is offered only if this build was given what it needs. */
export type ProviderSettings = { googleWebClientId?: string; googleIosClientId?: string; apple?: boolean };

export const GOOGLE = { name: 'google', label: 'Continue with Google' };
