export { PhoneContactsScreen as default } from '@/components/leads/contacts/PhoneContactsScreen';
