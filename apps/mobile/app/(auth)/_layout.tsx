export { SignedOutLayout as default } from '../../src/shell/SignedOutLayout';

export const unstable_settings = { anchor: 'welcome' };
