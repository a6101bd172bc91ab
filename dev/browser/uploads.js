export default {
  createFilePart: async ({ uri }) => (await fetch(uri)).blob(),
};
