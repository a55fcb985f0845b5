export { ProductsScreen as default } from '@/components/products/ProductsScreen';
