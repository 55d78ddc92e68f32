export { PreviewScreen as default } from '@/components/profile/PreviewScreen';
