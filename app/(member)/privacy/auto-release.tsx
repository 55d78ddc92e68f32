export { AutoReleaseScreen as default } from '@/components/privacy/AutoReleaseScreen';
