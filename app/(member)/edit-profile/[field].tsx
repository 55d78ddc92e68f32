export { EditFieldScreen as default } from '@/components/profile/edit/EditFieldScreen';
