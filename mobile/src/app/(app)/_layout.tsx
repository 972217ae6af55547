export { AppLayout as default } from '@/shell/app-layout';
export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';
