export { IdentifierScreen as default } from '@/components/account/IdentifierScreen';
