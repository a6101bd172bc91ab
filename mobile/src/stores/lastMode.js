import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const CONSOLE_ROUTES = ['PartnerConsole', 'OperatorConsole'];
const lastModeSchema = z.object({
  userId: z.string().nullable().catch(null),
  consoleRoute: z.enum(CONSOLE_ROUTES).nullable().catch(null),
});

/** The console that userId had open, or null for the rider's tabs. It loads on import. */
export const useLastMode = create(
  persist(() => lastModeSchema.parse({}), {
    name: 'lastMode',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => lastModeSchema.parse({ ...stored }),
  }),
);

export function recordLastMode(userId, routes) {
  const consoleRoute = routes.find(({ name }) => CONSOLE_ROUTES.includes(name))?.name ?? null;
  if (consoleRoute !== getLastConsoleRoute(userId)) useLastMode.setState({ userId, consoleRoute });
}

export function getLastConsoleRoute(userId) {
  const lastMode = useLastMode.getState();
  return lastMode.userId === userId ? lastMode.consoleRoute : null;
}
