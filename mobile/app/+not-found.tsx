export { Unavailable as default } from '@/components/navigation/Unavailable';
