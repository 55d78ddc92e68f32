export { GeoShieldScreen as default } from '@/components/privacy/GeoShieldScreen';
