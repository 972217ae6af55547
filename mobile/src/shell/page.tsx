// A phone's navigators put the screens behind out of reach by themselves.
export { Fragment as Page } from 'react';
