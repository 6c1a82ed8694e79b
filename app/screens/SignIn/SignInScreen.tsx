import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, Logo, Notice, Screen, Text, TextButton, TextField } from '@/components';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { useAppSelector } from '@/store';
import { groupPhoneDigits } from '@/utils/text';

import { SmsCodeField } from './SmsCodeField';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSignInForm } from './useSignInForm';

function Branding(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.branding}>
      <Logo />
      <Text role="heading" variant="title" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text color="muted">{t('account.signIn.slogan')}</Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOutReason = useAppSelector((state) => state.auth.signOutReason);
  const { control, codeRequest, sendCode, submit, isSubmitting, error } = useSignInForm();
  // The form moves up in its place, which keeps the button above the keyboard on a small phone.
  const isBrandingHidden = useIsKeyboardVisible();

  return (
    <Screen hasOfflineBanner={false}>
      {!isBrandingHidden && <Branding />}
      {signOutReason && (
        <Notice tone="info" icon="information" message={t(`account.signIn.signedOut.${signOutReason}`)} />
      )}
      <TextField
        control={control}
        name="phone"
        label={t('account.signIn.phone')}
        placeholder={t('account.signIn.phonePlaceholder')}
        prefix="+86"
        formatText={groupPhoneDigits}
        keyboardType="phone-pad"
        autoComplete="tel"
        maxLength={20}
      />
      <SmsCodeField control={control} name="code" request={codeRequest} onSend={sendCode} onSubmit={submit} />
      <ErrorNotice error={error} onRetry={submit} />
      <Button label={t('account.signIn.submit')} isLoading={isSubmitting} onPress={submit} style={styles.submit} />
      <Text variant="caption" color="muted" align="center" style={styles.hint}>
        {t('account.signIn.newNumberHint')}
      </Text>
      <TextButton label={t('account.privacy.title')} color="muted" onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  branding: { gap: spacing.xs, paddingTop: 40, paddingBottom: spacing.lg, paddingHorizontal: spacing.xs },
  name: { marginTop: spacing.page },
  submit: { marginTop: spacing.md },
  hint: { flexGrow: 1, marginTop: spacing.gap },
});
