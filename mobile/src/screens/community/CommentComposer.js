import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCreateComment } from '../../api/posts';
import Button from '../../components/Button';
import Input from '../../components/form/Input';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { confirmAction } from '../../stores/overlays';

export default function CommentComposer({ postId, onSent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ids } = useAdapters();
  const createComment = useCreateComment(postId);
  // A retry reuses the id of the draft, so it creates nothing.
  const createDraft = () => ({ id: ids.createId(), text: '' });
  const [draft, setDraft] = useState(createDraft);
  const hasText = draft.text.trim() !== '';

  const sendComment = useAction(async () => {
    if (!hasText) return;
    await createComment.mutateAsync(draft);
    setDraft(createDraft());
    Keyboard.dismiss();
    onSent();
  });

  usePreventRemove(hasText, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('clubs.comments.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Row gap="sm" align="stretch">
      <Stack grows>
        <Input
          aria-label={t('clubs.comments.label')}
          placeholder={t('clubs.comments.label')}
          value={draft.text}
          maxLength={500}
          readOnly={sendComment.isRunning}
          returnKeyType="send"
          onChangeText={(text) => setDraft({ ...draft, text })}
          onSubmitEditing={sendComment.run}
        />
      </Stack>
      <Button
        label={t('clubs.comments.send')}
        isDisabled={!hasText}
        isLoading={sendComment.isRunning}
        onPress={sendComment.run}
      />
    </Row>
  );
}
