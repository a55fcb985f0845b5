export { NewActivityScreen as default } from '@/components/activities/ActivityFormScreens';
