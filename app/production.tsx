export { ProductionScreen as default } from '@/screens/production/ProductionScreen';
