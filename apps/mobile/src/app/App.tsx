import { DEFAULT_SETTINGS } from '@focus/core/settings/settings';
import { NewerFormatError } from '@focus/core/store/documents';
import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { commonText } from '../i18n/common';
import { deviceLanguage } from '../i18n/text';
import { onForeignCommit } from '../platform/storage';
import { store } from '../state/store';
import { followTime } from '../state/time';
import { Screen } from '../ui/Screen';
import { FailedState } from '../ui/states';
import { Look } from './Look';
import { Shell } from './Shell';

type Opening = { status: 'opening' | 'open' } | { status: 'failed'; error: unknown };

// A failure here loses nothing, and the next command reports it.
onForeignCommit(() => void store.refresh().catch(() => undefined));

function OpenFailed({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const language = deviceLanguage();
  const t = commonText[language];
  return (
    <Look settings={{ ...DEFAULT_SETTINGS, language }} member={false}>
      <Screen kind="full">
        <FailedState
          body={error instanceof NewerFormatError ? t.tooNew : t.openFailed}
          onRetry={onRetry}
        />
      </Screen>
    </Look>
  );
}

export function App(): ReactNode {
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const following = store.refresh().then(
      () => {
        const stop = followTime();
        setOpening({ status: 'open' });
        return stop;
      },
      (error: unknown) => setOpening({ status: 'failed', error }),
    );
    return () => void following.then((stop) => stop?.());
  }, [attempt]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {opening.status === 'open' && <Shell />}
      {opening.status === 'failed' && (
        <OpenFailed error={opening.error} onRetry={() => setAttempt(attempt + 1)} />
      )}
    </SafeAreaProvider>
  );
}
