export { VerificationScreen as default } from '@/components/verification/VerificationScreen';
