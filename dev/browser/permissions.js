const STATUSES = { granted: 'granted', prompt: 'undetermined', denied: 'denied' };

/**
 * Location follows the browser, and the other permissions are granted. To preview another state,
 * set an item such as "permission:camera" in localStorage to "denied" or "undetermined".
 */
async function getStatus(name) {
  const override = localStorage.getItem(`permission:${name}`);
  if (override) return override;
  if (name !== 'location') return 'granted';
  return STATUSES[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

async function request(name) {
  localStorage.removeItem(`permission:${name}`);
  if (name === 'location') {
    await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve));
  }
  return getStatus(name);
}

export default { getStatus, request, openSettings: async () => {} };
