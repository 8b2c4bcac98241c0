export { RootLayout as default } from '@/src/features/shell/root-layout';
export { CrashScreen as ErrorBoundary } from '@/src/features/shell/crash-screen';
