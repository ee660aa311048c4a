import { type ReactElement, useState } from 'react';

import { useSession } from '@/hooks/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfilesLoading } from './ProfilesLoading';

/** `notice` says why the user is asked to sign in. */
export function SignInScreen({ notice }: { notice?: string }): ReactElement {
  const { status, expiredUser, requestCode } = useSession();
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [challengeId, setChallengeId] = useState<string | null>(null);

  async function sendCode(address: string): Promise<void> {
    const newChallengeId = await requestCode(address);
    setEmail(address);
    setChallengeId(newChallengeId);
  }

  if (status !== 'signed_out') return <ProfilesLoading onSignOut={() => setChallengeId(null)} />;
  if (challengeId === null)
    return <EmailStep initialEmail={email} notice={notice} onSubmit={sendCode} />;
  return (
    <CodeStep
      key={challengeId}
      email={email}
      challengeId={challengeId}
      onResend={() => sendCode(email)}
      onChangeEmail={() => setChallengeId(null)}
    />
  );
}
