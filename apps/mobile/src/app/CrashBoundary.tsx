import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/text';
import { Screen } from '../ui/Screen';
import { FailedState } from '../ui/states';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen kind="full" testID="crashed">
      <FailedState body={useText(commonText).crashBody} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
