export { PhotoRequestsScreen as default } from '@/components/photos/PhotoRequestsScreen';
