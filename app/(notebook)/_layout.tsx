export { NotebookLayout as default } from '@/shell/NotebookLayout';
