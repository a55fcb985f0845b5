export { AgendaScreen as default } from '@/components/activities/AgendaScreen';
