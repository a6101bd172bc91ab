import { useTranslation } from 'react-i18next';

import { buildApiUrl } from '../../api/client';
import Button from '../../components/Button';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';

/** The stores require both links on a screen that sells a subscription. */
export default function LegalLinks() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const openPage = useAction((path) => links.openInBrowser(buildApiUrl(path)));
  return (
    <Row wraps gap="none" justify="center">
      <Button
        isCompact
        variant="link"
        label={t('subscription.terms')}
        onPress={() => openPage.run('/legal/terms')}
      />
      <Button
        isCompact
        variant="link"
        label={t('subscription.privacy')}
        onPress={() => openPage.run('/legal/privacy')}
      />
    </Row>
  );
}
