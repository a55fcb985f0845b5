export { TargetsScreen as default } from '@/components/targets/TargetsScreen';
