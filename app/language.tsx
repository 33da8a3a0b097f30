export { LanguageSheet as default } from '@/components/settings/LanguageSheet';
