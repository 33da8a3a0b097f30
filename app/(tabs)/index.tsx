export { NowScreen as default } from '@/components/now/NowScreen';
