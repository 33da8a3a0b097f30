export { MixesScreen as default } from '@/components/mixes/MixesScreen';
