export { NewContactScreen as default } from '@/components/contacts/NewContactScreen';
