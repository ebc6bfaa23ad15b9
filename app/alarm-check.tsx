export { AlarmCheckScreen as default } from '@/components/alarm-check/AlarmCheckScreen';
