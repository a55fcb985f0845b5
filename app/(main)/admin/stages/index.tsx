export { StagesScreen as default } from '@/components/stages/StagesScreen';
