import { useState } from 'react';

import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';

interface ConfirmButtonProps extends ButtonProps {
  question: string;
  consequence: string;
  cancelLabel?: string;
}

/** A button for what cannot be undone: it asks first. */
export function ConfirmButton({
  question,
  consequence,
  cancelLabel = 'Cancel',
  onPress,
  ...button
}: ConfirmButtonProps) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function confirm() {
    close();
    return onPress();
  }

  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={question} body={consequence} onClose={close}>
          <Button label={button.label} look="filled" onPress={confirm} />
          {/* Last, where the second half of a double tap on a docked button lands. */}
          <Button label={cancelLabel} look="quiet" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
