import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow, SectionHeader } from '@/components';
import { useSession } from '@/store';

import { describeScaleLabelLayout } from './describeScaleLabelLayout';
import type { SettingSheetProps } from './StoreSettingSheet';
import { PrepaymentTermsSheet, ProfileSheet, ReceiptSheet, ReportEmailSheet, ScaleLabelSheet } from './storeSheets';
import { StoreSwitchRow } from './StoreSwitchRow';

const MAX_SUMMARY_LENGTH = 40;

interface SheetRowProps {
  setting: 'profile' | 'receipt' | 'prepaymentTerms' | 'scaleLabels' | 'reportEmail';
  icon: IconName;
  summary: string;
  Editor: ComponentType<SettingSheetProps>;
}

function truncateSummary(summary: string): string {
  const characters = [...summary.replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_SUMMARY_LENGTH).join('') + (characters.length > MAX_SUMMARY_LENGTH ? '…' : '');
}

function SheetRow({ setting, icon, summary, Editor }: SheetRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={t(`account.settings.${setting}.title`)}
        subtitle={summary || t('account.settings.notSet')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Editor onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function StoreSettings(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const profile = [store.name, t(`account.industries.${store.industry}.name`), t(`account.editions.${store.edition}`)];
  return (
    <>
      <SectionHeader title={t('account.settings.storeSection')} />
      <ListGroup>
        <SheetRow setting="profile" icon="store" summary={profile.join(' · ')} Editor={ProfileSheet} />
        <StoreSwitchRow
          setting="externalPaymentsEnabled"
          icon="qrcode"
          label={t('account.settings.externalPaymentsEnabled.title')}
          hint={t('account.settings.externalPaymentsEnabled.hint')}
        />
        <SheetRow
          setting="scaleLabels"
          icon="barcode"
          summary={describeScaleLabelLayout(store.scaleLabelLayout, t)}
          Editor={ScaleLabelSheet}
        />
        <SheetRow setting="reportEmail" icon="email" summary={store.reportEmail ?? ''} Editor={ReportEmailSheet} />
      </ListGroup>
      <SectionHeader title={t('account.settings.receiptSection')} />
      <ListGroup>
        <StoreSwitchRow
          setting="autoPrint"
          icon="printer"
          label={t('account.settings.autoPrint.title')}
          hint={t('account.settings.autoPrint.hint')}
        />
        <SheetRow
          setting="receipt"
          icon="receipt-text"
          summary={truncateSummary(store.receiptHeader || store.receiptFooter)}
          Editor={ReceiptSheet}
        />
        <SheetRow
          setting="prepaymentTerms"
          icon="file-document"
          summary={truncateSummary(store.prepaymentTerms)}
          Editor={PrepaymentTermsSheet}
        />
      </ListGroup>
    </>
  );
}
