export default {
  requestCamera: async () => true,
  openSettings: async () => {},
};
