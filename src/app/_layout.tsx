export { RootLayout as default } from '@/shell/layouts/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/shell/screens/CrashScreen';
