import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandGradient } from './BrandGradient';
import { Text } from './Text';

export function Logo({ size = 72 }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('common.appName')}
      style={[styles.logo, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <BrandGradient />
      <Text
        allowFontScaling={false}
        weight="bold"
        color="onPrimary"
        style={{ fontSize: size * 0.56, lineHeight: size * 0.8 }}
      >
        开
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
