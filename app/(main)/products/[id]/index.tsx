export { ProductScreen as default } from '@/components/products/ProductScreen';
