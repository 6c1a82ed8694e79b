import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/config/theme';
import { useWindowClass } from '@/config/useWindowClass';

import { ConnectionContext } from './connection';
import { Notice } from './Notice';
import { Button } from '../controls/Button';
import type { IconName } from '../primitives/Icon';
import { IconCircle } from '../primitives/pictures';
import { Text } from '../primitives/Text';

/** Translates a request's error. Provided by the app's root. */
export const ErrorMessageContext = createContext<(error: unknown) => string>(String);

interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, failed or denied state. */
export function MessageView({ icon, tone, title, message, children }: MessageViewProps) {
  const { isShort } = useWindowClass();
  return (
    <View style={[styles.view, isShort && styles.shortView]}>
      <IconCircle icon={icon} tone={tone} size={isShort ? 64 : 104} />
      <Text role="heading" variant={isShort ? 'large' : 'heading'} align="center" style={!isShort && styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function NoResultsView({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <MessageView
      icon="magnify"
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    >
      {children}
    </MessageView>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorView({ error, onRetry }: ErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useContext(ErrorMessageContext);
  const retryButton = onRetry && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />;
  return useContext(ConnectionContext).isOnline ? (
    <MessageView
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {retryButton}
    </MessageView>
  ) : (
    <MessageView icon="wifi-off" tone="warning" title={t('common.offline.title')} message={t('common.offline.message')}>
      {retryButton}
    </MessageView>
  );
}

/** Shows a request's error inline, and nothing without one. */
export function ErrorNotice({ error, onRetry }: ErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useContext(ErrorMessageContext);
  return error ? (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  ) : null;
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  shortView: { paddingHorizontal: spacing.gap, paddingVertical: spacing.gap },
  title: { marginTop: spacing.md },
  actions: { minWidth: 240, marginTop: spacing.md, gap: spacing.gap },
});
