const buildKey = (key) => `secure:${key}`;

export default {
  getItem: async (key) => localStorage.getItem(buildKey(key)),
  setItem: async (key, value) => localStorage.setItem(buildKey(key), value),
  removeItem: async (key) => localStorage.removeItem(buildKey(key)),
};
