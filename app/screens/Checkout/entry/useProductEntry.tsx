import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { selectHasPermission, selectIsOnline, useAppStore } from '@/store';
import { attachMemberByCode, resolveScannedCode, type ScannedLabel } from '@/store/cart';
import type { CatalogProduct } from '@/store/catalog';
import { formatMoney } from '@/utils/money';
import { calculateLineCents } from '@/utils/pricing';
import { THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import { NewProductSheet } from './NewProductSheet';
import { useAddProductLine } from './useAddProductLine';
import { WeighSheet } from './WeighSheet';

type PendingEntry = { type: 'weight'; product: CatalogProduct } | { type: 'newProduct'; barcode: string };

interface ProductEntry {
  /** Adds one unit, or asks for the weight. Its identity is stable. */
  enterProduct: (product: CatalogProduct) => void;
  /** Handles a product barcode, a scale label or a member code. */
  enterCode: (code: string) => Promise<void>;
  /** The sheet that the last entry needs, or null. The caller renders it. */
  sheet: ReactNode;
}

export function useProductEntry(): ProductEntry {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const addProductLine = useAddProductLine();
  const [pending, setPending] = useState<PendingEntry | null>(null);
  const closeSheet = () => setPending(null);

  const enterProduct = useCallback(
    (product: CatalogProduct) =>
      product.weighed ? setPending({ type: 'weight', product }) : addProductLine(product, THOUSANDTHS_PER_UNIT),
    [addProductLine]
  );

  function enterLabel({ product, qtyThousandths, labelCents }: ScannedLabel) {
    addProductLine(product, qtyThousandths);
    const lineCents = calculateLineCents({ qtyThousandths, unitPriceCents: product.priceCents });
    if (labelCents !== null && labelCents !== lineCents) {
      const amounts = { labelAmount: formatMoney(labelCents), amount: formatMoney(lineCents) };
      showToast(t('checkout.scan.labelMismatch', { name: product.name, ...amounts }), 'danger');
    }
  }

  async function enterUnknownCode(barcode: string) {
    const member = await store.dispatch(attachMemberByCode(barcode));
    if (member) {
      showToast(t('checkout.member.attached', { name: member.name }));
    } else if (!selectHasPermission(store.getState(), 'manageStore')) {
      showToast(t('checkout.scan.unknown', { barcode }), 'danger');
    } else if (!selectIsOnline(store.getState())) {
      showToast(t('checkout.scan.unknownOffline', { barcode }), 'danger');
    } else {
      setPending({ type: 'newProduct', barcode });
    }
  }

  async function enterCode(code: string) {
    const scanned = resolveScannedCode(store.getState(), code);
    switch (scanned.type) {
      case 'product':
        return enterProduct(scanned.product);
      case 'label':
        return enterLabel(scanned);
      case 'unknown':
        return enterUnknownCode(scanned.barcode);
      case 'archived':
        return showToast(t('checkout.scan.archived', { name: scanned.product.name }), 'danger');
      case 'unknownPlu':
        return showToast(t('checkout.scan.unknownPlu', { plu: scanned.plu }), 'danger');
      case 'invalidLabel':
        return showToast(t('checkout.scan.invalidLabel'), 'danger');
    }
  }

  const sheet =
    pending &&
    (pending.type === 'weight' ? (
      <WeighSheet
        product={pending.product}
        onConfirm={(qtyThousandths) => addProductLine(pending.product, qtyThousandths)}
        onClose={closeSheet}
      />
    ) : (
      <NewProductSheet barcode={pending.barcode} onCreated={enterProduct} onClose={closeSheet} />
    ));

  return { enterProduct, enterCode, sheet };
}
