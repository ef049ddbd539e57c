export { PhotoScreen as default } from '@/features/entry/photo-screen';
