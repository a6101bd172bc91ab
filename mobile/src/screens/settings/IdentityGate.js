import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IdentityStep from './IdentityStep';
import { confirmIdentity, useProfile } from '../../api/accounts';
import RecordLoader from '../../components/RecordLoader';
import AuthIntro from '../auth/AuthIntro';

/** Renders `children(profile)` once the user has proved their identity to the server. */
export default function IdentityGate({ title, children }) {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function submitProof(proof) {
    await confirmIdentity(proof);
    setIsConfirmed(true);
  }

  return (
    <RecordLoader query={useProfile()} title={title}>
      {(profile) =>
        isConfirmed ? (
          children(profile)
        ) : (
          <IdentityStep
            title={title}
            profile={profile}
            submitLabel={t('common.continue')}
            onSubmit={submitProof}
          >
            <AuthIntro
              title={t('settings.identityTitle')}
              message={t('settings.identityMessage')}
            />
          </IdentityStep>
        )
      }
    </RecordLoader>
  );
}
