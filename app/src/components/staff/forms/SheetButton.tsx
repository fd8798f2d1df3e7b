import { type ReactNode, useState } from 'react';

import type { ButtonProps } from '@/components/ui/Button';

import { SmallButton } from './SmallButton';

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** False hides the button. A sheet that is open stays, with what was typed in it. */
  offered?: boolean;
  children: (close: () => void) => ReactNode;
}

export function SheetButton({ offered = true, children, ...button }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      {offered && <SmallButton {...button} onPress={() => setOpen(true)} />}
      {open && children(() => setOpen(false))}
    </>
  );
}
