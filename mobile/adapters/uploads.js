export default {
  /** Returns the FormData value with which React Native streams a local file. */
  async createFilePart({ uri, kind }) {
    return kind === 'pdf'
      ? { uri, name: 'upload.pdf', type: 'application/pdf' }
      : { uri, name: 'upload.jpg', type: 'image/jpeg' };
  },
};
