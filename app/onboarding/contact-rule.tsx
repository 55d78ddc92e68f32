export { ContactRuleScreen as default } from '@/components/privacy/ContactRuleScreen';
