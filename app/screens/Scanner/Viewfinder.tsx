import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components';
import { makeStyles, radius, spacing } from '@/config/theme';

import type { CameraAccess } from './useCameraAccess';

/** The aiming frame, or what to do when the camera is unavailable. */
export function Viewfinder({ hint, access }: { hint: string; access: CameraAccess }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = access;

  if (status === 'denied' || status === 'failed') {
    return (
      <View style={styles.problem}>
        <Icon name="camera-off-outline" size={40} color="muted" />
        <Text role="heading" variant="large" align="center">
          {t(`checkout.scanner.${status}Title`)}
        </Text>
        <Text color="muted" align="center">
          {t(`checkout.scanner.${status}Message`)}
        </Text>
        <Button
          variant="secondary"
          label={t(status === 'denied' ? 'common.openSettings' : 'common.retry')}
          onPress={status === 'denied' ? access.openSettings : access.requestAccess}
          style={styles.action}
        />
      </View>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <View style={styles.line} />
      </View>
      <Text variant="small" color="onPrimary" align="center" style={styles.hint}>
        {hint}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  problem: { alignItems: 'center', gap: spacing.gap, paddingHorizontal: spacing.page },
  action: { minWidth: 200, marginTop: spacing.gap },
  frame: {
    flexShrink: 1,
    width: 300,
    height: 200,
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    borderWidth: 3,
    borderRadius: radius.feature,
    borderColor: colors.onPrimary,
  },
  line: { height: 2, backgroundColor: colors.primaryText, boxShadow: `0 0 10px 2px ${colors.primary}` },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: `${colors.backdrop}66`,
  },
}));
