export { SoundScreen as default } from '@/components/settings/SoundScreen';
