import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Logo, Screen, StackHeader, Text } from '@/components';
import { spacing } from '@/config/theme';
import { useServices } from '@/context';
import type { StackScreenProps } from '@/navigation';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion, buildNumber } = useServices().deviceInfo;
  return (
    <Screen header={<StackHeader title={t('account.about.title')} />} hasOfflineBanner={false}>
      <View style={styles.identity}>
        <Logo />
        <Text variant="heading" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="small" color="muted" selectable>
          {t('account.about.version', { version: appVersion, buildNumber })}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="shield-check"
          title={t('account.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="license"
          title={t('account.about.licences')}
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  name: { marginTop: spacing.md },
});
