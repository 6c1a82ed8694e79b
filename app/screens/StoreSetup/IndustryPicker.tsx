import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Industry } from '@/api';
import { Card, Grid, Icon, type IconName, Text } from '@/components';
import { spacing } from '@/config/theme';

import { INDUSTRIES } from './schemas';

const INDUSTRY_ICONS: Record<Industry, IconName> = {
  retail: 'shopping',
  convenience: 'store-24-hour',
  restaurant: 'noodles',
  salon: 'content-cut',
  produce: 'food-apple',
  auto: 'car-wash',
};

interface IndustryPickerProps {
  value?: Industry;
  onChange(industry: Industry): void;
}

export function IndustryPicker({ value, onChange }: IndustryPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Grid>
      {INDUSTRIES.map((industry) => {
        const isSelected = industry === value;
        const name = t(`account.industries.${industry}.name`);
        return (
          <Card
            key={industry}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onChange(industry)}
            style={styles.card}
          >
            <Icon name={INDUSTRY_ICONS[industry]} size={28} color={isSelected ? 'primaryText' : 'muted'} />
            <Text weight="bold" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {t(`account.industries.${industry}.features`)}
            </Text>
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 14 },
  name: { marginTop: spacing.gap },
});
