import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

interface Props {
  /** The only number that will do, in E.164. */
  fixedPhone?: string;
  onSignedIn: () => void;
}

export function SignInForm({ fixedPhone, onSignedIn }: Props) {
  const [step, setStep] = useState({ phone: fixedPhone ?? '', codeSent: false });
  const { phone, codeSent } = step;
  return codeSent ? (
    <CodeStep
      phone={phone}
      onChangePhone={fixedPhone ? undefined : () => setStep({ phone, codeSent: false })}
      onSignedIn={onSignedIn}
    />
  ) : (
    <PhoneStep
      phone={phone}
      fixed={fixedPhone !== undefined}
      onSent={(sentTo) => setStep({ phone: sentTo, codeSent: true })}
    />
  );
}
