import type { ReactNode } from 'react';

import { useLocalizer } from '@/i18n/LocalizerContext';

import { Button } from '../Button';
import { MessageBlock, type MessageBlockProps } from '../MessageBlock';
import { DetailText } from './DetailText';
import { useShowSheet } from './SheetProvider';

interface ConfirmationOptions extends Omit<MessageBlockProps, 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown between the message and the buttons. */
  content?: ReactNode;
}

interface AlertOptions extends MessageBlockProps {
  detail?: string;
}

interface Dialogs {
  /** Resolves with true when the user confirms. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  confirmDeletion: (title: string, message: string) => Promise<boolean>;
  showAlert: (options: AlertOptions) => void;
}

export function useDialogs(): Dialogs {
  const showSheet = useShowSheet();
  const { translate } = useLocalizer();

  async function requestConfirmation({
    confirmLabel,
    cancelLabel,
    isDestructive,
    content,
    ...message
  }: ConfirmationOptions): Promise<boolean> {
    const isConfirmed = await showSheet<boolean>((closeSheet) => (
      <>
        <MessageBlock tone={isDestructive ? 'expense' : 'produced'} {...message} />
        {content}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => closeSheet(true)}
        />
        <Button
          label={cancelLabel ?? translate('action.cancel')}
          variant="neutral"
          onPress={() => closeSheet(false)}
        />
      </>
    ));
    return isConfirmed ?? false;
  }

  function confirmDeletion(title: string, message: string): Promise<boolean> {
    return requestConfirmation({
      icon: 'trash',
      title,
      message,
      confirmLabel: translate('action.delete'),
      isDestructive: true,
    });
  }

  function showAlert({ detail, ...message }: AlertOptions): void {
    void showSheet((closeSheet) => (
      <>
        <MessageBlock {...message} />
        {detail ? <DetailText text={detail} /> : null}
        <Button
          label={translate('action.close')}
          variant="neutral"
          onPress={() => closeSheet(null)}
        />
      </>
    ));
  }

  return { requestConfirmation, confirmDeletion, showAlert };
}
