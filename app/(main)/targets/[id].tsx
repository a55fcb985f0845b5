export { TargetScreen as default } from '@/components/targets/TargetScreen';
