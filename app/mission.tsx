export { MissionScreen as default } from '@/components/mission/MissionScreen';
