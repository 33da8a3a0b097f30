export { RootStack as default } from '@/components/navigation/RootStack';

/** A link to any other route opens above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
