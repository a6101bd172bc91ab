const namesByUri = new Map();

export default {
  async downloadFile({ url, headers, name }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}.`);
    const uri = URL.createObjectURL(await response.blob());
    namesByUri.set(uri, name);
    return uri;
  },

  /** A desktop browser has no share sheet, so the file is saved as a download. */
  async shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = namesByUri.get(uri) ?? '';
    link.click();
  },
};
