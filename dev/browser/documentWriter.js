export default {
  cssPageMargin: '40pt',

  /** A page cannot write a PDF, so the URI is that of the HTML, which the browser can print. */
  writePdf: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
