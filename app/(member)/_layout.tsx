export { MemberLayout as default } from '@/components/shell/stackLayouts';

// A screen that is opened by a link has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
