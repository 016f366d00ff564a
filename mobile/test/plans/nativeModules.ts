jest.mock('@/modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(async (productIds) =>
      productIds.map((productId) => ({ productId, price: '£4.99' })),
    ),
    purchase: jest.fn(async () => ({ status: 'cancelled' })),
    getActivePurchases: jest.fn(async () => []),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));
