import { type ReactElement, useState } from 'react';

import { useSession } from '@/hooks/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfilesLoading } from './ProfilesLoading';

/** `notice` says why the user is asked to sign in. */
export function SignInScreen({ notice }: { notice?: string }): ReactElement {
  const { status, expiredUser, challenge, requestCode, cancelChallenge } = useSession();
  const [email, setEmail] = useState(challenge?.email ?? expiredUser?.email ?? '');

  async function sendCode(address: string): Promise<void> {
    setEmail(address);
    await requestCode(address);
  }

  if (status !== 'signed_out') return <ProfilesLoading />;
  if (!challenge) return <EmailStep initialEmail={email} notice={notice} onSubmit={sendCode} />;
  return (
    <CodeStep
      key={challenge.id}
      email={challenge.email}
      challengeId={challenge.id}
      onResend={() => sendCode(challenge.email)}
      onChangeEmail={cancelChallenge}
    />
  );
}
