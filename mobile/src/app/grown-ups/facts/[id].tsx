export { FactsScreen as default } from '@/components/screens/grownUps/FactsScreen';
