import native from '../jest.config.js';

export default { ...native.projects[0], roots: ['<rootDir>/test/samples'], testMatch: ['**/phone.tsx'] };
