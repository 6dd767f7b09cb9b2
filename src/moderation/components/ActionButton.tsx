import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { Button } from '@/ui';

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'isLoading'> & {
  action(): Promise<unknown>;
};

/** A button that shows a spinner until its `action` settles. */
export function ActionButton({ action, ...buttonProps }: Props) {
  const { mutate, isPending } = useMutation({ mutationFn: action, networkMode: 'always' });
  return <Button {...buttonProps} isLoading={isPending} onPress={() => mutate()} />;
}
