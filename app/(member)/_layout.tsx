export { MemberLayout as default } from '@/components/shell/stackLayouts';
