export { ExtraScreen as default } from '@/components/extra/ExtraScreen';
