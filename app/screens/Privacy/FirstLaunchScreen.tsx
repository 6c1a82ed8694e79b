import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, Text, TextButton, useConfirm } from '@/components';
import { spacing } from '@/config/theme';
import { settingsChanged, useAppDispatch } from '@/store';

import { PrivacyNotice } from './PrivacyNotice';

export function FirstLaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  function explainDeclining(): void {
    void confirm({
      title: t('account.privacy.declinedTitle'),
      message: t('account.privacy.declinedMessage'),
      confirmLabel: t('account.privacy.readAgain'),
      cancelLabel: null,
    });
  }

  return (
    <Screen
      hasOfflineBanner={false}
      footer={
        <>
          <Button
            label={t('account.privacy.accept')}
            onPress={() => dispatch(settingsChanged({ hasAcceptedPrivacyNotice: true }))}
          />
          <TextButton label={t('account.privacy.decline')} color="muted" onPress={explainDeclining} />
        </>
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('account.privacy.welcome')}
        </Text>
        <Text color="muted">{t('account.privacy.introduction')}</Text>
      </View>
      <PrivacyNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.xs,
    paddingTop: spacing.page,
    paddingBottom: spacing.gap,
    paddingHorizontal: spacing.xs,
  },
});
