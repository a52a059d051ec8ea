export { JournalScreen as default } from '@/components/screens/journal/JournalScreen';
