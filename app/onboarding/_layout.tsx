export { OnboardingLayout as default } from '@/components/shell/stackLayouts';
