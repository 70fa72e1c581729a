export { ImportScreen as default } from '@/components/Sharing/ImportScreen';
