export const customers = {
  title: 'Customers',
  search: 'Search customers',
  new: 'New customer',
  edit: 'Edit customer',
  emptyTitle: 'No customers yet',
  emptyPrompt: 'Add one, or convert a qualified lead.',
  noTerritory: 'No territory',
  lastContact: 'Last contact: {{day}}',
  noContact: 'No contact yet',
  errorCodes: {
    customer_has_opportunities: 'A customer with opportunities can’t be deleted.',
  },
};
