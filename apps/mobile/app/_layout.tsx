export { CrashScreen as ErrorBoundary } from '../src/shell/CrashScreen';
export { RootLayout as default } from '../src/shell/RootLayout';
