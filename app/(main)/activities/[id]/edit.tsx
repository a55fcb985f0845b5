export { EditActivityScreen as default } from '@/components/activities/ActivityFormScreens';
