import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Card, Grid, MessageView, Skeleton } from '@/components';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { useAppDispatch, useAppSelector, usePermission } from '@/store';
import { refreshCatalog, selectCatalogStatus } from '@/store/catalog';

import { useColumnCount } from './ProductGrid';

const SKELETON_ROW_COUNT = 3;

function GridSkeleton() {
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible style={styles.skeleton}>
      <Grid columnCount={columnCount}>
        {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
          <Card key={index} style={styles.skeletonTile}>
            <Skeleton height={56} />
            <Skeleton width="80%" />
            <Skeleton width="50%" />
          </Card>
        ))}
      </Grid>
    </View>
  );
}

/** Shown instead of the grid while the catalog is loading, has never been downloaded, or has nothing on sale. */
export function CatalogPlaceholder({ onAmountPress }: { onAmountPress: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectCatalogStatus);
  const isOwner = usePermission('manageStore');
  const amountButton = usePermission('editPrice') && (
    <Button variant="secondary" label={t('checkout.empty.chargeAmount')} onPress={onAmountPress} />
  );

  if (status === 'loading') {
    return <GridSkeleton />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
      {status === 'failed' ? (
        <MessageView
          icon="wifi-off"
          tone="warning"
          title={t('common.loadFailed')}
          message={t('checkout.empty.loadFailed')}
        >
          <Button label={t('common.retry')} onPress={() => dispatch(refreshCatalog())} />
          {amountButton}
        </MessageView>
      ) : (
        <MessageView
          icon="package-variant"
          title={t(isOwner ? 'checkout.empty.title' : 'checkout.empty.clerkTitle')}
          message={t(isOwner ? 'checkout.empty.message' : 'checkout.empty.clerkMessage')}
        >
          {isOwner && (
            <Button label={t('checkout.empty.addProduct')} onPress={() => navigation.navigate('ProductEdit')} />
          )}
          {amountButton}
        </MessageView>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  skeletonTile: { gap: spacing.gap },
  message: { flexGrow: 1 },
});
