export { WakeScreen as default } from '@/components/wake/WakeScreen';
