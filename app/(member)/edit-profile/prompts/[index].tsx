export { PromptScreen as default } from '@/components/profile/edit/PromptScreen';
