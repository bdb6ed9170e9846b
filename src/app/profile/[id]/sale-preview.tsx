export { SalePreviewSheet as default } from '@/pages/calculator';
