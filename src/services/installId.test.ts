import { createInstallIdStore } from './installId';

function createStorage() {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: async (key, value) => void values.set(key, value),
  };
}

test('concurrent first calls get one ID', async () => {
  const { getInstallId } = createInstallIdStore(createStorage());
  const [firstId, secondId] = await Promise.all([getInstallId(), getInstallId()]);
  expect(secondId).toBe(firstId);
});

test('a failed read does not replace the stored ID', async () => {
  const storage = createStorage();
  const storedId = await createInstallIdStore(storage).getInstallId();
  const { getInstallId } = createInstallIdStore(storage);
  storage.getItemAsync.mockRejectedValueOnce(new Error('keychain locked'));
  await expect(getInstallId()).rejects.toThrow('keychain locked');
  expect(await getInstallId()).toBe(storedId);
});

test('rotation gives a new ID', async () => {
  const { getInstallId, rotateInstallId } = createInstallIdStore(createStorage());
  const oldId = await getInstallId();
  await rotateInstallId();
  expect(await getInstallId()).not.toBe(oldId);
});
