/** Asks for an email address and sends it a sign-in code. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../design-system/components/Button';
import TextField from '../../design-system/components/TextField';
import { spacing } from '../../design-system/spacing';
import { parseEmail } from '../../domain/signInInput';
import useAccount from '../../hooks/useAccount';
import useAsyncAction from '../../hooks/useAsyncAction';
import SignInError from './SignInError';

const styles = StyleSheet.create({
  submit: { marginTop: spacing.xs },
});

function EmailForm({ onCodeSent }) {
  const { t } = useTranslation('account');
  const requestCode = useAccount(account => account.requestCode);
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  const {
    runAction: submitEmail,
    isRunning,
    error,
    clearError,
  } = useAsyncAction(async () => {
    const email = parseEmail(text);
    setIsMalformed(email === null);
    if (email !== null) {
      await requestCode(email);
      onCodeSent(email);
    }
  });
  const isInvalid = isMalformed || error?.code === 'validation_error';

  const changeText = newText => {
    setText(newText);
    setIsMalformed(false);
    clearError();
  };

  return (
    <>
      <TextField
        testID="email-input"
        label={t('signIn.email')}
        icon="mail-outline"
        placeholder={t('signIn.emailPlaceholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={text}
        error={isInvalid ? t('errors.invalidEmail') : undefined}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      {error && !isInvalid && <SignInError error={error} onRetry={submitEmail} />}
      <Button
        testID="request-code"
        label={t('signIn.requestCode')}
        isLoading={isRunning}
        onPress={submitEmail}
        style={styles.submit}
      />
    </>
  );
}

EmailForm.propTypes = {
  onCodeSent: PropTypes.func.isRequired,
};

export default EmailForm;
