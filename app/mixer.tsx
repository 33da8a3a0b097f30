export { MixerSheet as default } from '@/components/mixer/MixerSheet';
