import { buildLegalUrl } from '../../api/accounts';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';

/** Returns a function that opens the page "privacy" or "terms". */
export default function useOpenLegalPage() {
  const { links } = useAdapters();
  return useAction((page) => links.openInBrowser(buildLegalUrl(page))).run;
}
