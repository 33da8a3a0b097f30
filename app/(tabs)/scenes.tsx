export { ScenesScreen as default } from '@/components/scenes/ScenesScreen';
