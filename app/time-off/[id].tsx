export { TimeOffScreen as default } from '@/components/time-off/TimeOffScreen';
