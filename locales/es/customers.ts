import type { customers as english } from '../en/customers';

export const customers: typeof english = {
  title: 'Clientes',
  search: 'Buscar clientes',
  new: 'Nuevo cliente',
  edit: 'Editar cliente',
  emptyTitle: 'Aún no hay clientes',
  emptyPrompt: 'Añade uno o convierte un lead calificado.',
  noTerritory: 'Sin territorio',
  lastContact: 'Último contacto: {{day}}',
  noContact: 'Aún sin contacto',
  errorCodes: {
    customer_has_opportunities: 'No se puede eliminar un cliente con oportunidades.',
  },
};
