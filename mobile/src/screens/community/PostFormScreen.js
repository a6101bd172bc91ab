import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useOwnClubs } from '../../api/clubs';
import { useCreatePost } from '../../api/posts';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FilesField from '../../components/form/FilesField';
import FormScreen from '../../components/form/FormScreen';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { chooseAction, showToast } from '../../stores/overlays';
import { requiredChoice } from '../../utils/fieldSchemas';

const postSchema = z
  .object({ clubId: requiredChoice, text: z.string().trim(), photos: z.array(z.any()) })
  .refine(({ text, photos }) => text !== '' || photos.length > 0, {
    path: ['text'],
    message: 'clubs.post.contentRequired',
  });

/** Optional params: `clubId`, and the initial `text` and `photo`, which is a local file. */
export default function PostFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader query={useOwnClubs()} title={t('clubs.post.new')}>
      {(clubs) => {
        const joinedClubs = clubs.filter((club) => club.membership === 'member');
        if (joinedClubs.length > 0) return <PostForm clubs={joinedClubs} {...route.params} />;
        return (
          <Screen title={t('clubs.post.new')}>
            <EmptyState
              icon="account-group-outline"
              title={t('clubs.post.noClubTitle')}
              message={t('clubs.post.noClubMessage')}
              action={{
                label: t('clubs.home.browse'),
                onPress: () => navigation.navigate('ClubSearch'),
              }}
            />
          </Screen>
        );
      }}
    </RecordLoader>
  );
}

function PostForm({ clubs, clubId, text = '', photo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const postId = useRecordId();
  const createPost = useCreatePost();
  const form = useZodForm(postSchema, {
    clubId: clubId ?? (clubs.length === 1 ? clubs[0].id : null),
    text,
    photos: photo ? [photo] : [],
  });

  async function submitPost(values) {
    const post = await createPost.mutateAsync({ ...values, id: postId });
    haptics.playSuccess();
    showToast(t('clubs.post.published', { clubName: post.clubName }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('clubs.post.new')}
      form={form}
      submitLabel={t('clubs.post.publish')}
      onSubmit={submitPost}
    >
      <ClubField clubs={clubs} />
      <TextField
        multiline
        name="text"
        label={t('clubs.post.text')}
        placeholder={t('clubs.post.placeholder')}
        maxLength={2000}
      />
      <FilesField name="photos" label={t('clubs.post.photo')} maxCount={1} />
      <Button
        isCompact
        variant="link"
        label={t('moderation.rules.title')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
    </FormScreen>
  );
}

function ClubField({ clubs }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'clubId' });

  async function chooseClub() {
    const clubId = await chooseAction({
      title: t('clubs.post.chooseClub'),
      actions: clubs.map(({ id, name }) => ({
        value: id,
        icon: 'shield-star-outline',
        label: name,
      })),
    });
    if (clubId) field.onChange(clubId);
  }

  return (
    <SelectField
      icon="shield-star-outline"
      label={t('clubs.space.title')}
      hint={t('clubs.post.audience')}
      placeholder={t('clubs.post.chooseClub')}
      valueLabel={clubs.find((club) => club.id === field.value)?.name}
      error={fieldState.error}
      onPress={chooseClub}
    />
  );
}
