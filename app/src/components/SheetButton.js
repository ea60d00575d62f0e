import { useState } from 'react';
import { Button } from './Button';

/** A button that opens the sheet that `sheet(close)` draws. */
export function SheetButton({ sheet, ...props }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setOpen(true)} {...props} />
      {isOpen && sheet(() => setOpen(false))}
    </>
  );
}
