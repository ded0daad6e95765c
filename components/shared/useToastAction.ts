import { useToast } from '~/components/ui/useToast';
import { type Action, useAction } from '~/hooks/useAction';

/** `useAction` for a control that has no room for an inline error. */
export function useToastAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>
): Action<Arguments> {
  const showToast = useToast();
  return useAction(operation, (message) => showToast({ message, tone: 'error' }));
}
