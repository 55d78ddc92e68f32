export { SuspendedScreen as default } from '@/components/account/SuspendedScreen';
