export { PasswordScreen as default } from '../../src/features/auth/PasswordScreen';
