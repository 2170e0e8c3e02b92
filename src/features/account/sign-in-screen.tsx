import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useSession } from './session-context';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const revocation = useSession((state) => state.revocation);
  const [email, setEmail] = useState(
    revocation?.code === 'session_expired' ? revocation.email : '',
  );
  const [step, setStep] = useState<'email' | 'code'>('email');

  function closeScreen(): void {
    Keyboard.dismiss();
    navigation.goBack();
  }

  return (
    <Screen hasGradient>
      <ScreenHeader dismissal="close" onDismiss={closeScreen} />
      {step === 'email' ? (
        <EmailStep
          initialEmail={email}
          onComplete={(submittedEmail) => {
            setEmail(submittedEmail);
            setStep('code');
          }}
        />
      ) : (
        <CodeStep email={email} onChangeEmail={() => setStep('email')} onComplete={closeScreen} />
      )}
    </Screen>
  );
}
