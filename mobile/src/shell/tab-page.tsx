// A phone's navigator puts the other tabs out of reach by itself.
export { Fragment as TabPage } from 'react';
