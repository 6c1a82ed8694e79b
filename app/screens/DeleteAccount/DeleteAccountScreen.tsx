import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetDeletionPreviewQuery } from '@/api';
import { Button, IconCircle, Notice, QueryView, Screen, StackHeader, Text } from '@/components';
import { spacing } from '@/config/theme';
import { useAppSelector, useIsOnline, useSession } from '@/store';
import { selectUploadCount } from '@/store/orderQueue';

import { DeletionCodeSheet } from './DeletionCodeSheet';
import { StoreObligations } from './StoreObligations';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const { staff, store } = useSession();
  const isOnline = useIsOnline();
  const uploadCount = useAppSelector(selectUploadCount);
  const previewQuery = useGetDeletionPreviewQuery(undefined, { refetchOnMountOrArgChange: true });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      onRefresh={previewQuery.refetch}
      footer={
        <Button
          variant="danger"
          label={t('continue')}
          isDisabled={!isOnline || !previewQuery.data}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <View style={styles.summary}>
        <IconCircle icon="alert" tone="danger" size={64} />
        <Text role="heading" variant="heading" align="center">
          {t(`${staff.role}.heading`)}
        </Text>
        <Text color="muted" align="center">
          {t(`${staff.role}.message`, { store: store.name })}
        </Text>
      </View>
      {uploadCount > 0 && <Notice icon="cloud-upload" message={t('queuedSales', { count: uploadCount })} />}
      <QueryView query={previewQuery}>
        {(preview) => preview.deletesStore && <StoreObligations preview={preview} />}
      </QueryView>
      {isSheetOpen && <DeletionCodeSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.page, paddingHorizontal: spacing.gap },
});
