export { FileBrowserScreen as default } from '@/components/integrations/FileBrowserScreen';
