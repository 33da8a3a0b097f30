export { ProSheet as default } from '@/components/pro/ProSheet';
