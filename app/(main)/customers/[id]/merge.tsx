export { MergeScreen as default } from '@/components/customers/MergeScreen';
