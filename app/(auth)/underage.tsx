export { UnderageScreen as default } from '@/components/auth/UnderageScreen';
