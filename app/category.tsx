export { CategoryScreen as default } from '@/screens/categories/CategoryScreen';
