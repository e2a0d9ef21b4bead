import { refreshMembership } from '@focus/core/membership/refresh';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useText } from '../../i18n/text';
import { api } from '../../state/api';
import { store } from '../../state/store';
import { Button } from '../../ui/Button';
import { Banner } from '../../ui/states';
import { useNoAnswer } from './member-state';
import { membershipText } from './text';

/** Asks the backend for the member state, for someone whose 72 hours have run out. */
export function Verify(): ReactNode {
  const [step, setStep] = useState<'idle' | 'busy' | 'failed'>('idle');
  const noAnswer = useNoAnswer();
  async function verify(): Promise<void> {
    setStep('busy');
    setStep((await refreshMembership(store, api)) ? 'idle' : 'failed');
  }
  return (
    <>
      {step === 'failed' && <Banner tone="danger" text={noAnswer} />}
      <Button
        glyph={RefreshCw}
        label={useText(membershipText).verify}
        busy={step === 'busy'}
        onPress={verify}
        testID="member-verify"
      />
    </>
  );
}
