export * from './expiry.ts';
export * from './file-names.ts';
export * from './groups.ts';
export * from './wording.ts';
