import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Buscar',
  placeholder: 'Nombre, empresa o teléfono',
  promptTitle: 'Encuentra lo que buscas',
  prompt: 'Busca leads, clientes, contactos, oportunidades y productos.',
  showMore: 'Ver más',
  sections: {
    customers: 'Clientes',
    leads: 'Leads',
    contacts: 'Contactos',
    opportunities: 'Oportunidades',
    products: 'Productos',
  },
};
