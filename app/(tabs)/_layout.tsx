export { TabsLayout as default } from '@/components/Shell/TabsLayout';
