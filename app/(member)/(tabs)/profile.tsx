export { ProfileScreen as default } from '@/components/profile/tab/ProfileScreen';
