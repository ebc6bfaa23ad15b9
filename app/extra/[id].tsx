export { ExtraScreen as default } from '@/components/day/ExtraScreen';
