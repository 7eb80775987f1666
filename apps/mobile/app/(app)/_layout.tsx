export { SignedInLayout as default } from '../../src/shell/SignedInLayout';

export const unstable_settings = { anchor: '(tabs)' };
