export { ExpenseScreen as default } from '@/screens/expense/ExpenseScreen';
