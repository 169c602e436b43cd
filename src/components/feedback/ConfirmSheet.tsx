import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import Sheet, { type SheetProps } from './Sheet';

interface Props extends SheetProps {
  confirmLabel: string;
  onConfirm(): void;
}

const ConfirmSheet = ({
  confirmLabel,
  onConfirm,
  children,
  ...sheet
}: Props) => {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {children}
      <Button
        label={confirmLabel}
        onPress={() => {
          sheet.onClose();
          onConfirm();
        }}
      />
      <Button secondary label={t('common.notNow')} onPress={sheet.onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
