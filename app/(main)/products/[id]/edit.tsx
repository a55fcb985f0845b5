export { ProductFormScreen as default } from '@/components/products/ProductFormScreen';
