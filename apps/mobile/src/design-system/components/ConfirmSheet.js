/** Asks the user to confirm one action. `error` reports a failed attempt. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ButtonRow from './ButtonRow';
import InlineError from './InlineError';

function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = undefined,
  error = undefined,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      {Boolean(error) && <InlineError message={error} />}
      <ButtonRow hasEqualWidths>
        <Button variant="tonal" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </BottomSheet>
  );
}

ConfirmSheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  error: PropTypes.string,
  isDestructive: PropTypes.bool,
  isLoading: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
  onCancel: PropTypes.func.isRequired,
};

export default ConfirmSheet;
