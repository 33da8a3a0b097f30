export { AddSoundSheet as default } from '@/components/mixer/AddSoundSheet';
