export { BirthDateScreen as default } from '@/components/auth/BirthDateScreen';
