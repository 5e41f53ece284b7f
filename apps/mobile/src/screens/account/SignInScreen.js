/** Sign-in by email, or use as a guest. It is the first screen, and also opens from Profile. */

import { useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import EmailForm from '../../components/account/EmailForm';
import SignInHero from '../../components/account/SignInHero';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Notice from '../../design-system/components/Notice';
import PressableScale from '../../design-system/components/PressableScale';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, sizes, spacing } from '../../design-system/spacing';
import useAccount from '../../hooks/useAccount';
import useBottomInset from '../../hooks/useBottomInset';

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: {
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    gap: spacing.sm,
  },
  footnote: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));

export default function SignInScreen() {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isGuest, signOutReason, continueAsGuest } = useAccount();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  const scrollRef = useRef(null);
  const [canClose] = useState(isGuest);

  // The keyboard shrinks the scroll view, and the form is at its end.
  const scrollToForm = () => scrollRef.current?.scrollToEnd({ animated: false });

  const leaveAsGuest = async () => {
    await continueAsGuest();
    navigation.popTo('Tabs');
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={scrollToForm}
      >
        <SignInHero onClose={canClose ? navigation.goBack : undefined} />
        <View style={[styles.panel, { paddingBottom }]}>
          {signOutReason && <Notice message={t(`signOutReasons.${signOutReason}`)} />}
          <EmailForm onCodeSent={email => navigation.navigate('CodeEntry', { email })} />
          <Button
            testID="continue-as-guest"
            variant="tonal"
            label={t('signIn.continueAsGuest')}
            onPress={leaveAsGuest}
          />
          <PressableScale
            role="link"
            onPress={() => navigation.navigate('Document', { name: 'privacy' })}
            style={styles.footnote}
          >
            <AppText variant="caption" color="textSecondary" align="center">
              {t('signIn.uploadNote')}{' '}
              <AppText variant="captionStrong" color="primaryText">
                {t('documents:privacy.title')}
              </AppText>
            </AppText>
          </PressableScale>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
