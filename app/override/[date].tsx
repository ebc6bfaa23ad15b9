export { OverrideScreen as default } from '@/components/override/OverrideScreen';
