export { FigureOpportunitiesScreen as default } from '@/components/dashboard/FigureListScreens';
