import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/components';
import { useSession } from '@/store';

import { describeScaleLabelLayout } from './describeScaleLabelLayout';
import {
  EDITIONS,
  prepaymentTermsSchema,
  profileSchema,
  receiptSchema,
  reportEmailSchema,
  SCALE_LABEL_LAYOUTS,
  scaleLabelSchema,
} from './schemas';
import { type SettingSheetProps, StoreSettingSheet } from './StoreSettingSheet';
import { INDUSTRIES } from '../StoreSetup/schemas';

export function ProfileSheet(props: SettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name, industry, edition } = useSession().store;
  const industryOptions = INDUSTRIES.map((value) => ({
    value,
    label: t(`account.industries.${value}.name`),
    hint: t(`account.industries.${value}.features`),
  }));
  const editionOptions = EDITIONS.map((value) => ({
    value,
    label: t(`account.editions.${value}`),
    hint: t(`account.settings.profile.editionHints.${value}`),
  }));
  return (
    <StoreSettingSheet
      title={t('account.settings.profile.title')}
      schema={profileSchema}
      defaultValues={{ name, industry, edition }}
      {...props}
    >
      {(control) => (
        <>
          <TextField control={control} name="name" label={t('account.setup.name')} autoCapitalize="words" />
          <SelectField
            control={control}
            name="industry"
            label={t('account.setup.industry')}
            options={industryOptions}
          />
          <SelectField
            control={control}
            name="edition"
            label={t('account.settings.profile.edition')}
            hint={t('account.settings.profile.changeHint')}
            options={editionOptions}
          />
        </>
      )}
    </StoreSettingSheet>
  );
}

export function ReceiptSheet(props: SettingSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.settings.receipt' });
  const { receiptHeader, receiptFooter } = useSession().store;
  return (
    <StoreSettingSheet
      title={t('title')}
      schema={receiptSchema}
      defaultValues={{ receiptHeader, receiptFooter }}
      {...props}
    >
      {(control) => (
        <>
          <TextField
            control={control}
            name="receiptHeader"
            label={t('header')}
            placeholder={t('headerPlaceholder')}
            multiline
          />
          <TextField
            control={control}
            name="receiptFooter"
            label={t('footer')}
            placeholder={t('footerPlaceholder')}
            multiline
          />
        </>
      )}
    </StoreSettingSheet>
  );
}

export function PrepaymentTermsSheet(props: SettingSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.settings.prepaymentTerms' });
  const { prepaymentTerms } = useSession().store;
  return (
    <StoreSettingSheet title={t('title')} schema={prepaymentTermsSchema} defaultValues={{ prepaymentTerms }} {...props}>
      {(control) => (
        <TextField
          control={control}
          name="prepaymentTerms"
          label={t('label')}
          hint={t('hint')}
          placeholder={t('placeholder')}
          multiline
          numberOfLines={6}
        />
      )}
    </StoreSettingSheet>
  );
}

export function ScaleLabelSheet(props: SettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { scaleLabelLayout, scaleLabelPrefix } = useSession().store;
  const layoutOptions = [null, ...SCALE_LABEL_LAYOUTS].map((value) => ({
    value,
    label: describeScaleLabelLayout(value, t),
    hint: value ?? undefined,
  }));
  return (
    <StoreSettingSheet
      title={t('account.settings.scaleLabels.title')}
      schema={scaleLabelSchema}
      defaultValues={{ scaleLabelLayout, scaleLabelPrefix }}
      {...props}
    >
      {(control) => (
        <>
          <SelectField
            control={control}
            name="scaleLabelLayout"
            label={t('account.settings.scaleLabels.layout')}
            hint={t('account.settings.scaleLabels.layoutHint')}
            options={layoutOptions}
          />
          <TextField
            control={control}
            name="scaleLabelPrefix"
            label={t('account.settings.scaleLabels.prefix')}
            hint={t('account.settings.scaleLabels.prefixHint')}
            keyboardType="number-pad"
            maxLength={2}
          />
        </>
      )}
    </StoreSettingSheet>
  );
}

export function ReportEmailSheet(props: SettingSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.settings.reportEmail' });
  const reportEmail = useSession().store.reportEmail ?? '';
  return (
    <StoreSettingSheet title={t('title')} schema={reportEmailSchema} defaultValues={{ reportEmail }} {...props}>
      {(control) => (
        <TextField
          control={control}
          name="reportEmail"
          label={t('label')}
          hint={t('hint')}
          keyboardType="email-address"
          autoComplete="email"
        />
      )}
    </StoreSettingSheet>
  );
}
