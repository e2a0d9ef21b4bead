import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

/**
 * A component whose code loads when it is first shown, or on `preload`. Unlike `lazy`, it appears at once
 * (React holds back what suspended for 300 ms), and it tries again after a failed download.
 */
export function deferred<P extends object>(
  load: () => Promise<ComponentType<P>>,
): ComponentType<P> & { preload(): Promise<ComponentType<P>> } {
  let cached: ComponentType<P> | undefined;
  const preload = async (): Promise<ComponentType<P>> => (cached = await load());
  function Deferred(props: P): ReactNode {
    const [{ Loaded, error }, setResult] = useState<{ Loaded?: ComponentType<P>; error?: unknown }>(
      { Loaded: cached },
    );
    useEffect(() => {
      if (Loaded) return;
      preload().then(
        (component) => setResult({ Loaded: component }),
        (reason: unknown) => setResult({ error: reason }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  }
  return Object.assign(Deferred, { preload });
}
