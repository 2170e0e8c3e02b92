import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { TextField } from '@/components/text-field';
import { toApiError } from '@/services/api/api-error';

import { SignInErrorNotice } from './sign-in-error-notice';
import { emailFormSchema } from './sign-in-input';
import { SignInStep } from './sign-in-step';
import { useCodeRequest } from './use-sign-in-requests';

interface EmailStepProps {
  initialEmail: string;
  onComplete: (email: string) => void;
}

export function EmailStep({ initialEmail, onComplete }: EmailStepProps): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const errorCode = codeRequest.isError ? toApiError(codeRequest.error).code : null;
  const isEmailInvalid = fieldState.invalid || errorCode === 'invalid_email';

  const requestCode = handleSubmit(({ email }) => {
    if (!codeRequest.isPending)
      codeRequest.mutate({ email }, { onSuccess: () => onComplete(email) });
  });
  const skipCodeRequest = handleSubmit(({ email }) => onComplete(email));

  return (
    <SignInStep
      icon="person-outline"
      title={t('signIn.emailTitle')}
      message={t('signIn.emailMessage')}
    >
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        icon="mail-outline"
        value={field.value}
        errorMessage={isEmailInvalid ? t('errors:invalid_email') : undefined}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={(email) => {
          field.onChange(email);
          if (codeRequest.isError) codeRequest.reset();
        }}
        onSubmitEditing={() => void requestCode()}
      />
      {codeRequest.isError && !isEmailInvalid && <SignInErrorNotice error={codeRequest.error} />}
      <Button
        label={t('signIn.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={() => void requestCode()}
      />
      {errorCode === 'rate_limited' && (
        <Button label={t('signIn.hasCode')} variant="text" onPress={() => void skipCodeRequest()} />
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {t('signIn.benefit')}
      </AppText>
    </SignInStep>
  );
}
