import { createDeviceBilling } from './billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

describe('without the native module', () => {
  it('reports the store as unavailable', async () => {
    expect(await createDeviceBilling().getProduct()).toBeNull();
  });

  it.each(['purchase', 'restore'])('grants nothing through %s', async (methodName) => {
    await expect(createDeviceBilling()[methodName]()).rejects.toThrow('StoreBilling');
  });
});
