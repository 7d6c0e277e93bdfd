export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';
export { RootStack as default } from '../components/shell/RootStack';

/** Keeps Workspaces beneath the Browser when launch restores the last workspace. */
export const unstable_settings = { anchor: 'index' };
