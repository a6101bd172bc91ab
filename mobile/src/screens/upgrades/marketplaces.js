function buildSlug(searchQuery) {
  // Mercado Livre reads slashes and underscores in the path as filters, so only words remain.
  const words = searchQuery.toLowerCase().match(/[a-z0-9à-öø-ÿ]+/g) ?? [];
  return words.map(encodeURIComponent).join('-');
}

/** Returns `{ name, url }` for each marketplace. searchQuery cannot change a link's host. */
export default function buildMarketplaceLinks(searchQuery) {
  const encodedQuery = encodeURIComponent(searchQuery);
  return [
    { name: 'Mercado Livre', url: `https://lista.mercadolivre.com.br/${buildSlug(searchQuery)}` },
    { name: 'OLX', url: `https://www.olx.com.br/brasil?q=${encodedQuery}` },
    { name: 'Shopee', url: `https://shopee.com.br/search?keyword=${encodedQuery}` },
    { name: 'Amazon', url: `https://www.amazon.com.br/s?k=${encodedQuery}` },
  ];
}
