export { BedsideScreen as default } from '@/components/bedside/BedsideScreen';
