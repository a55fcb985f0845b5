export const products = {
  title: 'Products',
  search: 'Search name or code',
  new: 'New product',
  edit: 'Edit product',
  emptyTitle: 'No products yet',
  emptyPrompt: 'Add what your team sells.',
  emptyPromptForReps: 'Your manager adds what the team sells.',
  inactive: 'Inactive',
  inactiveNotice: 'No longer sold. Opportunities that have it keep it.',
  priceHint: 'Opportunities keep the price they were given.',
  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate this product?',
  deactivateMessage: 'Nobody can add it to an opportunity. Those that have it keep it.',
  reactivate: 'Reactivate',
  errorCodes: {
    duplicate_product_code: 'Another product has this code.',
  },
};
