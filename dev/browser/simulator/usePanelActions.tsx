import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface PanelActions {
  /** Returns a button that runs action and displays the text that it resolves to, or its error. */
  renderButton(
    label: string,
    action: () => Promise<string>,
    isPrimary?: boolean
  ): ReactNode;
  display: ReactNode;
}

export function usePanelActions(): PanelActions {
  const queryClient = useQueryClient();
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (action: () => Promise<string>) => action(),
    onSettled: () => queryClient.invalidateQueries(),
  });
  const text = isPending ? 'Working…' : (error?.message ?? data);
  return {
    renderButton: (label, action, isPrimary) => (
      <button
        key={label}
        className={isPrimary ? 'primary' : undefined}
        onClick={() => mutate(action)}
      >
        {label}
      </button>
    ),
    display: text && (
      <output className={error ? 'display error' : 'display'}>{text}</output>
    ),
  };
}
