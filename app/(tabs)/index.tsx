export { LibraryScreen as default } from '@/components/Library/LibraryScreen';
