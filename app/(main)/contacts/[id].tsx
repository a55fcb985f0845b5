export { EditContactScreen as default } from '@/components/contacts/EditContactScreen';
