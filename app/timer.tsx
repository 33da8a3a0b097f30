export { TimerSheet as default } from '@/components/timer/TimerSheet';
