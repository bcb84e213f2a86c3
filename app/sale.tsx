export { SaleScreen as default } from '@/screens/sale/SaleScreen';
