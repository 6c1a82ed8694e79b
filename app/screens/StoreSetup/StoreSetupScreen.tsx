import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateStoreMutation } from '@/api';
import {
  Button,
  Card,
  DetailRow,
  ErrorNotice,
  ErrorText,
  FieldFrame,
  Screen,
  Text,
  TextButton,
  TextField,
} from '@/components';
import { spacing } from '@/config/theme';
import { sessionEnded, signIn, useAppDispatch } from '@/store';

import { IndustryPicker } from './IndustryPicker';
import { storeSetupSchema } from './schemas';

export function StoreSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createStore] = useCreateStoreMutation();
  const [error, setError] = useState<unknown>();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(storeSetupSchema),
    defaultValues: { name: '', ownerName: '' },
  });
  const industry = useController({ control, name: 'industry' });

  const submit = handleSubmit(async (values) => {
    setError(undefined);
    try {
      const storeInput = { ...values, ownerName: values.ownerName ?? t('account.roles.owner') };
      const { token, ...session } = await createStore({ storeInput }).unwrap();
      await dispatch(signIn(token, session));
    } catch (failure) {
      setError(failure);
    }
  });

  return (
    <Screen
      hasOfflineBanner={false}
      footer={
        <>
          <ErrorText message={industry.fieldState.error && t('account.setup.industryRequired')} />
          <ErrorNotice error={error} onRetry={submit} />
          <Button label={t('account.setup.submit')} isLoading={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('account.setup.title')}
        </Text>
        <Text variant="small" color="muted">
          {t('account.setup.subtitle')}
        </Text>
      </View>
      <TextField
        control={control}
        name="name"
        label={t('account.setup.name')}
        placeholder={t('account.setup.namePlaceholder')}
        autoCapitalize="words"
      />
      <FieldFrame label={t('account.setup.industry')}>
        <IndustryPicker value={industry.field.value} onChange={industry.field.onChange} />
      </FieldFrame>
      <TextField
        control={control}
        name="ownerName"
        label={t('account.setup.ownerName')}
        placeholder={t('account.setup.ownerNamePlaceholder')}
        autoCapitalize="words"
      />
      <Card>
        <DetailRow label={t('account.setup.currency')} value={t('account.setup.currencyName')} />
      </Card>
      <Text variant="caption" color="muted" align="center" style={styles.clerkHint}>
        {t('account.setup.clerkHint')}
      </Text>
      <TextButton label={t('account.setup.backToSignIn')} onPress={() => dispatch(sessionEnded(null))} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.page, paddingBottom: spacing.xs, paddingHorizontal: spacing.xs },
  clerkHint: { marginTop: spacing.gap, marginBottom: -spacing.gap },
});
