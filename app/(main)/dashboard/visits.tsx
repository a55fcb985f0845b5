export { UncommentedVisitsScreen as default } from '@/components/dashboard/FigureListScreens';
