export { LocationScreen as default } from '@/components/profile/location/LocationScreen';
