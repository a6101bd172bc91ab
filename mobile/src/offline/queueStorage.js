import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_VERSION = 1;
const dictionary = z.record(z.string(), z.any());
const requestSchema = z.object({ route: z.string(), path: dictionary.default({}) });

const itemSchema = requestSchema.extend({
  id: z.string(),
  kind: z.string(),
  createdAt: z.number(),
  body: dictionary,
  files: z.array(z.looseObject({ id: z.string(), kind: z.enum(['image', 'pdf']) })),
  filesField: z.string().optional(),
  update: requestSchema.optional(),
  invalidates: z.array(z.array(z.any())),
  editRoute: z.object({ name: z.string(), params: dictionary.optional() }).optional(),
  uploadedFileIds: z.array(z.string()),
  error: z.object({ code: z.string(), params: dictionary }).nullable(),
});
const storedItemSchema = z.object({ version: z.literal(STORAGE_VERSION), item: itemSchema });

// Each item has its own key, so one that cannot be read is never overwritten with the others.
const buildPrefix = (userId) => `queue:${userId}:`;

async function listKeys(userId) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(buildPrefix(userId)));
}

function parseItem(text) {
  try {
    return storedItemSchema.parse(JSON.parse(text)).item;
  } catch {
    return null;
  }
}

/** Returns the valid `items` of userId, oldest first, and the `invalidCount` of the others. */
export async function readItems(userId) {
  const keys = await listKeys(userId);
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const items = texts.map(parseItem).filter(Boolean);
  items.sort((first, second) => first.createdAt - second.createdAt);
  return { items, invalidCount: keys.length - items.length };
}

export function writeItem(userId, item) {
  const text = JSON.stringify({ version: STORAGE_VERSION, item });
  return AsyncStorage.setItem(buildPrefix(userId) + item.id, text);
}

export function deleteItem(userId, itemId) {
  return AsyncStorage.removeItem(buildPrefix(userId) + itemId);
}

export async function deleteAllItems(userId) {
  await Promise.all((await listKeys(userId)).map((key) => AsyncStorage.removeItem(key)));
}
