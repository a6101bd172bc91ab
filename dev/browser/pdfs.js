function PdfFrame({ uri, name }) {
  return <iframe title={name} src={uri} style={{ flex: 1, border: 0 }} />;
}

export default {
  async download({ url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}.`);
    return URL.createObjectURL(await response.blob());
  },
  Viewer: PdfFrame,
};
