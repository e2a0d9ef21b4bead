import { ApiError } from '@focus/core/api/client';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { useOnline } from './network';

onlineManager.setEventListener((setOnline) => {
  setOnline(useOnline.getState());
  return useOnline.subscribe(setOnline);
});

const isPassing = (error: Error): boolean =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);

/** Pass it to each hook. A provider at the root would put React Query in the first load. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: (failures, error) => failures < 2 && isPassing(error) } },
});
