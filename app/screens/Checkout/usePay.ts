import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import { useAppNavigation } from '@/navigation';
import { selectIsOnline, useAppStore } from '@/store';
import { memberDetached, pricingTimeChanged, selectCartMember, selectExceededLimit } from '@/store/cart';

/** Returns a function that opens Payment for the cart. It calls `onLeave` just before, unless the cart cannot be paid. */
export function usePay(onLeave?: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();

  return async () => {
    const member = selectCartMember(store.getState());
    if (member && !selectIsOnline(store.getState())) {
      const isConfirmed = await confirm({
        title: t('checkout.member.offlineTitle'),
        message: t('checkout.member.offlineMessage', { name: member.name }),
        confirmLabel: t('checkout.member.continueWithout'),
      });
      if (!isConfirmed) {
        return;
      }
      store.dispatch(memberDetached());
    }
    store.dispatch(pricingTimeChanged(Date.now()));
    const exceededLimit = selectExceededLimit(store.getState());
    if (exceededLimit) {
      showToast(t(`checkout.cart.limits.${exceededLimit}`), 'danger');
      return;
    }
    onLeave?.();
    navigation.navigate('Payment', { source: { type: 'cart' } });
  };
}
