export { DenylistScreen as default } from '@/components/privacy/denylist/DenylistScreen';
