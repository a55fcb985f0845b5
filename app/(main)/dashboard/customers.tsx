export { AtRiskCustomersScreen as default } from '@/components/dashboard/FigureListScreens';
