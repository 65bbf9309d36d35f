export { AreasScreen as default } from '@/home/AreasScreen';
