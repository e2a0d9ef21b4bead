import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/text';
import { useOnline } from '../state/network';
import { Screen } from '../ui/Screen';
import { FailedState } from '../ui/states';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useText(commonText);
  // On a first visit, a browser can go offline before it has fetched every screen.
  const body = useOnline() ? t.crashBody : t.offline;
  return (
    <Screen kind="full" testID="crashed">
      <FailedState body={body} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
