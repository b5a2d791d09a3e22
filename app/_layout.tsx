export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';
export { RootLayout as default } from '@/components/root/RootLayout';
