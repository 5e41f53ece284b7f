/** Takes the code that was emailed to `route.params.email`. */

import { useRef } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CodeInput from '../../components/account/CodeInput';
import SignInError from '../../components/account/SignInError';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import IconTile from '../../design-system/components/IconTile';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import { spacing } from '../../design-system/spacing';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../domain/signInInput';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useCodeEntry from '../../hooks/useCodeEntry';
import formatCountdown from '../../i18n/formatCountdown';

const styles = StyleSheet.create({
  content: { padding: spacing.sm, gap: spacing.md },
  heading: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});

export default function CodeEntryScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { email } = useRoute().params;
  // On a short screen the icon would push the code under the keyboard.
  const hasIcon = !useIsShortScreen();
  const entry = useCodeEntry(email);
  const inputRef = useRef(null);

  const restartEntry = () => {
    entry.changeCode('');
    inputRef.current.focus();
  };

  function getPrimaryAction() {
    if (entry.needsNewCode) {
      return { label: t('code.requestNewCode'), onPress: entry.resendCode };
    }
    return entry.isRefused
      ? { label: t('common:retry'), onPress: restartEntry }
      : { label: t('code.submit'), onPress: entry.submitCode };
  }

  return (
    <Screen header={<NavigationHeader onLeave={navigation.goBack} />}>
      <View style={styles.content}>
        {hasIcon && <IconTile icon="mail-unread-outline" />}
        <View style={styles.heading}>
          <AppText role="heading" variant="title1">
            {t('code.title')}
          </AppText>
          <AppText color="textSecondary">
            <Trans
              t={t}
              i18nKey="code.instructions"
              values={{ email, length: CODE_LENGTH, minutes: CODE_LIFETIME_MINUTES }}
              components={{ bold: <AppText variant="bodyStrong" /> }}
            />
          </AppText>
        </View>
        <CodeInput
          ref={inputRef}
          testID="code-input"
          label={t('code.label')}
          value={entry.code}
          isInvalid={entry.isRefused}
          onChangeText={entry.changeCode}
        />
        {entry.error && (
          <SignInError
            error={entry.error}
            isExpired={entry.isExpired}
            onRetry={entry.retryRequest}
          />
        )}
        <Button
          {...getPrimaryAction()}
          isDisabled={entry.isLocked || entry.code.length < CODE_LENGTH}
          isLoading={entry.isVerifying || entry.isResending}
        />
        <View style={styles.links}>
          <Button variant="text" label={t('code.changeEmail')} onPress={navigation.goBack} />
          {entry.resendSeconds > 0 && !entry.isLocked ? (
            <AppText variant="label" color="textSecondary" style={styles.countdown}>
              {t('code.resendIn', { time: formatCountdown(entry.resendSeconds) })}
            </AppText>
          ) : (
            <Button
              variant="text"
              label={t('code.resend')}
              isDisabled={entry.isLocked || entry.isResending}
              onPress={entry.resendCode}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
