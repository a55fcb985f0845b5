export { StageFormScreen as default } from '@/components/stages/StageFormScreen';
