import { randomUUID } from 'expo-crypto';

export default { createId: () => randomUUID() };
