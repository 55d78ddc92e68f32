export { ConversationScreen as default } from '@/components/chat/conversation/ConversationScreen';
