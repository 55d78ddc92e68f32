export { MaskedLikeScreen as default } from '@/components/likes/MaskedLikeScreen';
