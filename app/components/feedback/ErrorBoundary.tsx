import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView } from './states';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';

function CrashView({ onReload }: { onReload: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.reload')} onPress={onReload} />
      </MessageView>
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <CrashView onReload={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
