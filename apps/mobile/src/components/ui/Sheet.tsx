import { createContext, use, type ReactNode } from 'react';
import { ScreenContext } from '@/contexts/ScreenContext';
import { useStore } from '@/services/store';
import { space } from '@/theme';
import { Button, IconButton, type ButtonProps } from './Button';
import { Row, Stack } from './Layout';
import { SheetSurface, type SheetSurfaceProps } from './SheetSurface';
import { Text } from './Text';

export const InSheetContext = createContext(false);

interface SheetProps extends Omit<SheetSurfaceProps, 'heading'> {
  /** True by default, so a sheet can also be shown by mounting it. */
  open?: boolean;
}

export function Sheet({ open = true, footer, ...props }: SheetProps): ReactNode {
  const isFocused = useStore(use(ScreenContext).isFocused);
  if (!open || !isFocused) return null;
  const heading = (
    <Row style={{ marginRight: -space.md }}>
      <Text grow variant="header" role="heading" aria-level={2}>
        {props.title}
      </Text>
      <IconButton icon="x" label="Close" tone="secondary" onPress={props.onClose} />
    </Row>
  );
  return (
    <InSheetContext value>
      <SheetSurface {...props} heading={heading} footer={footer && <Stack>{footer}</Stack>} />
    </InSheetContext>
  );
}

interface SheetButtonsProps {
  cancelLabel?: string;
  onCancel: () => void;
  confirm: ButtonProps;
}

/** Cancel beside confirm. */
export function SheetButtons({
  cancelLabel = 'Cancel',
  onCancel,
  confirm,
}: SheetButtonsProps): ReactNode {
  return (
    <Row gap="md">
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      <Stack grow>
        <Button {...confirm} />
      </Stack>
    </Row>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  cancelLabel?: string;
  confirm: ButtonProps;
}

export function ConfirmSheet({
  message,
  cancelLabel,
  confirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      {...sheet}
      footer={<SheetButtons cancelLabel={cancelLabel} onCancel={sheet.onClose} confirm={confirm} />}
    >
      {!!message && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}
