export { HeldScreen as default } from '@/components/held/HeldScreen';
