export { TerritoriesScreen as default } from '@/components/territories/TerritoriesScreen';
