export { SignedInLayout as default } from '@/components/root/SignedInLayout';

// A screen that a link or a notification opens gets the tabs beneath it, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
