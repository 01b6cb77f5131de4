import { range } from "es-toolkit";
import { persistCache } from "@/offline/cache-persistence";
import { createChunkedStorage } from "@/offline/chunked-storage";
import { getResultKey, RecordCache, VIEWED_SEGMENT } from "@/offline/record-cache";
import { DAY_MS } from "@domain";
import { AndroidStorage } from "../support/device";
import { buildCustomer, buildProduct, buildProfile } from "../support/records";

const rep = buildProfile();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function restoreCache(storage) {
  const cache = new RecordCache();
  await persistCache(cache.queryClient, { storage, crashReporter: { reportError: jest.fn() } }, rep.id);
  return cache;
}

async function saveResult(cache, queryKey, records) {
  cache.setResult(queryKey, { query: { collection: queryKey[2], filters: [] }, records });
  await jest.advanceTimersByTimeAsync(1_000);
}

test("10,000 products and 3,000 customers fit within Android's limits", async () => {
  const storage = new AndroidStorage();
  const products = range(10_000).map((index) =>
    buildProduct({ name: `Café molido, 12 × 250 g, variedad ${index}` }),
  );
  const lines = products.slice(0, 15).map(({ id }) => ({ product_id: id, qty: 12, discount_pct: 5 }));
  const customers = range(3_000).map(() =>
    buildCustomer(rep, { notes: "ñ".repeat(200), last_order: { id: "order", submitted_at: 0, lines } }),
  );
  const cache = await restoreCache(storage);

  await saveResult(cache, getResultKey("products", "products"), products);
  await saveResult(cache, getResultKey("customers", "customers"), customers);

  const restoredCache = await restoreCache(storage);
  expect(restoredCache.getResult(getResultKey("products", "products")).records).toHaveLength(10_000);
  expect(restoredCache.findRecord("customers", customers[2_999].id)).toEqual(customers[2_999]);
});

test("the cache is restored after a month without a connection", async () => {
  const storage = new AndroidStorage();
  const product = buildProduct();
  await saveResult(await restoreCache(storage), getResultKey("products", "products"), [product]);

  jest.setSystemTime(Date.now() + 30 * DAY_MS);

  expect((await restoreCache(storage)).findRecord("products", product.id)).toEqual(product);
});

test("the cache is still saved after the phone's clock is set back", async () => {
  const storage = new AndroidStorage();
  const cache = await restoreCache(storage);
  const product = buildProduct();
  await saveResult(cache, getResultKey("products", "products"), []);

  jest.setSystemTime(Date.now() - DAY_MS);
  await saveResult(cache, getResultKey("products", "products"), [product]);

  expect((await restoreCache(storage)).findRecord("products", product.id)).toEqual(product);
});

test("the oldest viewed lists are evicted first", async () => {
  const storage = new AndroidStorage();
  const cache = await restoreCache(storage);
  const queryKeys = range(12).map((index) => getResultKey(VIEWED_SEGMENT, "customers", index));

  for (const queryKey of queryKeys) {
    await saveResult(
      cache,
      queryKey,
      range(30).map(() => buildCustomer(rep, { notes: "x".repeat(5_000) })),
    );
  }

  const restoredCache = await restoreCache(storage);
  expect(restoredCache.getResult(queryKeys[0])).toBeUndefined();
  expect(restoredCache.getResult(queryKeys[11]).records).toHaveLength(30);
});

test.each([
  { length: 1_500_000, isStored: true },
  { length: 3_000_000, isStored: false },
])("a viewed result of $length characters evicts no list", async ({ length, isStored }) => {
  const storage = new AndroidStorage();
  const cache = await restoreCache(storage);
  const listKey = getResultKey(VIEWED_SEGMENT, "customers", "list");
  const largeKey = getResultKey(VIEWED_SEGMENT, "customers", "large");
  await saveResult(cache, listKey, [buildCustomer(rep)]);

  await saveResult(cache, largeKey, [buildCustomer(rep, { notes: "x".repeat(length) })]);

  const restoredCache = await restoreCache(storage);
  expect(restoredCache.getResult(listKey).records).toHaveLength(1);
  expect(restoredCache.getResult(largeKey) !== undefined).toBe(isStored);
});

describe("chunked storage", () => {
  test("keeps characters that straddle a chunk boundary", async () => {
    const storage = createChunkedStorage(new AndroidStorage());
    const value = `x${"🛒".repeat(600_000)}`;

    await storage.setItem("key", value);

    expect((await storage.getItem("key")) === value).toBe(true);
  });

  test("keeps the old value when a write fails half-way", async () => {
    const device = Object.assign(new AndroidStorage(), { capacityBytes: 800_000 });
    const storage = createChunkedStorage(device);
    await storage.setItem("key", "old");

    await expect(storage.setItem("key", "x".repeat(1_200_000))).rejects.toThrow("disk is full");

    expect(await storage.getItem("key")).toBe("old");
  });
});
