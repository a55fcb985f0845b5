import { useLocalSearchParams } from 'expo-router';

import { RoleGuard } from '@/components/common/RoleGuard';
import { RecordLoader } from '@/components/detail/RecordLoader';

import { ProductForm } from './ProductForm';

/** Edits the product that the route names, or creates one. */
export function ProductFormScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <RoleGuard minimumRole="manager">
      {id ? (
        <RecordLoader entity="products" id={id} isSnapshot>
          {(product) => <ProductForm product={product} />}
        </RecordLoader>
      ) : (
        <ProductForm />
      )}
    </RoleGuard>
  );
}
