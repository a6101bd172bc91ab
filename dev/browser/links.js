function openTab(url) {
  window.open(url, '_blank', 'noopener');
}

export default {
  openUrl: async (url) => openTab(url),
  openInBrowser: async (url) => openTab(url),
};
