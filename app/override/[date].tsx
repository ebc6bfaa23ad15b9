export { OverrideScreen as default } from '@/components/day/OverrideScreen';
