export { CostScreen as default } from '@/screens/cost/CostScreen';
