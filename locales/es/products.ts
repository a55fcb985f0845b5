import type { products as english } from '../en/products';

export const products: typeof english = {
  title: 'Productos',
  search: 'Buscar nombre o código',
  new: 'Nuevo producto',
  edit: 'Editar producto',
  emptyTitle: 'Aún no hay productos',
  emptyPrompt: 'Añade lo que vende tu equipo.',
  emptyPromptForReps: 'Tu gerente añade lo que vende el equipo.',
  inactive: 'Inactivo',
  inactiveNotice: 'Ya no se vende. Las oportunidades que lo tienen lo conservan.',
  priceHint: 'Las oportunidades conservan el precio que se les dio.',
  deactivate: 'Desactivar',
  deactivateTitle: '¿Desactivar este producto?',
  deactivateMessage: 'Nadie podrá añadirlo a una oportunidad. Las que ya lo tienen lo conservan.',
  reactivate: 'Reactivar',
  errorCodes: {
    duplicate_product_code: 'Otro producto tiene este código.',
  },
};
