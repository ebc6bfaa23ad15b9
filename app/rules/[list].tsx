export { EntryListScreen as default } from '@/components/rules/EntryListScreen';
