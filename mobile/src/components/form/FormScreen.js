import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import { translateError } from '../../i18n/translateError';
import { confirmAction, useOverlays } from '../../stores/overlays';
import Button from '../Button';
import Screen from '../Screen';
import SlowRequestNotice from '../SlowRequestNotice';
import Stack from '../Stack';
import FieldError from './FieldError';

/**
 * A Screen around a useZodForm. `onSubmit(values)` saves and navigates; if it rejects, the input
 * stays and the error shows beside the field that `errorFields[code]` names, or above the button.
 * `initialError` is shown the same way when the form opens.
 * Leaving a changed form asks first, unless `confirmsDiscard` is false.
 * `children` may be a function of `submit`, for a field whose return key submits.
 */
export default function FormScreen({
  form,
  onSubmit,
  errorFields = {},
  initialError,
  submitLabel,
  submitVariant,
  confirmsDiscard = true,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();

  function showError(error) {
    const invalidField = error.params?.fields?.find((name) => name in form.getValues());
    const name = errorFields[error.code] ?? invalidField ?? 'root.server';
    const message = invalidField ? t('validation.invalid') : translateError(error);
    form.setError(name, { type: 'server', message, params: error.params }, { shouldFocus: true });
    haptics.playError();
  }

  const showInitialError = useEffectEvent(() => initialError && showError(initialError));
  useEffect(() => {
    showInitialError();
  }, []);

  async function saveValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  }

  const submit = () => form.handleSubmit(saveValues, haptics.playError)();

  return (
    <FormProvider {...form}>
      {confirmsDiscard && <DiscardGuard />}
      <Screen
        showsQueue={false}
        footer={
          <SubmitBar
            label={submitLabel ?? t('common.save')}
            variant={submitVariant}
            onPress={submit}
          />
        }
        {...screenProps}
      >
        <Stack gap="lg">{typeof children === 'function' ? children(submit) : children}</Stack>
      </Screen>
    </FormProvider>
  );
}

function SubmitBar(buttonProps) {
  const { errors, isSubmitting } = useFormState();
  const hasDialog = useOverlays((overlays) => Boolean(overlays.dialog));
  return (
    <>
      <FieldError error={errors.root?.server} />
      {isSubmitting && !hasDialog && <SlowRequestNotice />}
      <Button isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}

function DiscardGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState();

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  return null;
}
