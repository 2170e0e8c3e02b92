import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/components/use-announcement';
import { toApiError } from '@/services/api/api-error';
import { colors, textStyles } from '@/theme';

import { CodeInput } from './code-input';
import { SignInErrorNotice } from './sign-in-error-notice';
import { CODE_LENGTH } from './sign-in-input';
import { SignInStep } from './sign-in-step';
import { useCountdown } from './use-countdown';
import { useCodeRequest, useCodeVerification } from './use-sign-in-requests';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onComplete: () => void;
}

const RESEND_DELAY_SECONDS = 30;

/** True when the server refused the code itself, so that submitting it again cannot succeed. */
function isCodeRefusal(error: unknown): boolean {
  return toApiError(error).code.startsWith('code_');
}

export function CodeStep({ email, onChangeEmail, onComplete }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const verification = useCodeVerification();
  const codeRequest = useCodeRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const error = verification.error ?? codeRequest.error;
  useAnnouncement(codeRequest.isSuccess ? t('signIn.resent') : undefined);

  function verifyCode(completeCode: string): void {
    codeRequest.reset();
    verification.mutate(
      { email, code: completeCode },
      {
        onSuccess: onComplete,
        onError: (verificationError) => {
          if (!isCodeRefusal(verificationError)) return;
          setCode('');
          restartCountdown(0);
        },
      },
    );
  }

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verifyCode(newCode);
    else verification.reset();
  }

  function resendCode(): void {
    verification.reset();
    setCode('');
    codeRequest.mutate({ email }, { onSuccess: () => restartCountdown(RESEND_DELAY_SECONDS) });
  }

  const countdown = `0:${String(remainingSeconds).padStart(2, '0')}`;
  return (
    <SignInStep
      icon="mail-open-outline"
      title={t('signIn.codeTitle')}
      message={
        <>
          {`${t('signIn.codeMessage')}\n`}
          <Text style={styles.email}>{email}</Text>
        </>
      }
    >
      <CodeInput code={code} hasError={isCodeRefusal(error)} onChangeCode={changeCode} />
      {error !== null && <SignInErrorNotice error={error} />}
      {codeRequest.isSuccess && <Notice severity="success" message={t('signIn.resent')} />}
      {code.length === CODE_LENGTH && (
        <Button
          label={t('signIn.verify')}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      )}
      <View>
        {remainingSeconds > 0 ? (
          <AppText color="textMuted" align="center" style={styles.countdown}>
            {t('signIn.resendCountdown', { countdown })}
          </AppText>
        ) : (
          <Button
            label={t('signIn.resend')}
            variant="text"
            disabled={verification.isPending}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
        <Button
          label={t('signIn.changeEmail')}
          variant="text"
          disabled={verification.isPending}
          onPress={onChangeEmail}
        />
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {t('signIn.codeHint')}
      </AppText>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  email: { color: colors.textPrimary, fontFamily: textStyles.bodyStrong.fontFamily },
  countdown: { paddingVertical: 10, fontVariant: ['tabular-nums'] },
});
