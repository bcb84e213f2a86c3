export { CategoryListScreen as default } from '@/screens/categories/CategoryListScreen';
