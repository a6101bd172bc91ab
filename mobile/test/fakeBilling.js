// The development server accepts these receipts; the production server has no store "fake".

const STORE = 'fake';
const NEXT_STATES = { active: 'ending', ending: 'past_due', past_due: 'canceled' };

/** A Billing with no store. A purchase is active; each `manage` moves to the next state. */
export function createFakeBilling() {
  const statesByAccountId = new Map();

  async function restore({ accountId }) {
    const state = statesByAccountId.get(accountId);
    return state ? { store: STORE, receipt: `${accountId}:${state}` } : null;
  }

  return {
    getPlan: async () => ({ store: STORE, priceText: null }),
    restore,
    async purchase({ accountId }) {
      statesByAccountId.set(accountId, 'active');
      return restore({ accountId });
    },
    async manage({ accountId }) {
      const state = statesByAccountId.get(accountId) ?? 'active';
      statesByAccountId.set(accountId, NEXT_STATES[state] ?? state);
    },
  };
}

export default createFakeBilling();
