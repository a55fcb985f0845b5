export const search = {
  title: 'Search',
  placeholder: 'Name, company or phone',
  promptTitle: 'Find anything',
  prompt: 'Search leads, customers, contacts, opportunities and products.',
  showMore: 'Show more',
  sections: {
    customers: 'Customers',
    leads: 'Leads',
    contacts: 'Contacts',
    opportunities: 'Opportunities',
    products: 'Products',
  },
};
