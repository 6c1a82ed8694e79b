import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type IconName, IconSquare, ListGroup, Text } from '@/components';
import { spacing } from '@/config/theme';

const SECTIONS = [
  { name: 'account', icon: 'cellphone' },
  { name: 'storeData', icon: 'store' },
  { name: 'members', icon: 'account-group' },
  { name: 'permissions', icon: 'camera' },
  { name: 'sharing', icon: 'share-variant' },
  { name: 'rights', icon: 'shield-check' },
] as const satisfies { name: string; icon: IconName }[];

export function PrivacyNotice(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.privacy.sections' });
  return (
    <ListGroup>
      {SECTIONS.map(({ name, icon }) => (
        <View key={name} style={styles.section}>
          <IconSquare icon={icon} />
          <View style={styles.text}>
            <Text role="heading" weight="bold">
              {t(`${name}.title`)}
            </Text>
            <Text variant="small" color="muted">
              {t(`${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
