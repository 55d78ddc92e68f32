export { MemberScreen as default } from '@/components/profile/detail/MemberScreen';
