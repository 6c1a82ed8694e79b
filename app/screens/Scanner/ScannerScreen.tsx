import { useEffect } from 'react';

import type { StackScreenProps } from '@/navigation';

import { ScannerView } from './ScannerView';
import { resolveScanRequest } from './useScanCode';

export function ScannerScreen({ navigation, route }: StackScreenProps<'Scanner'>) {
  const { title, hint, requestId } = route.params;

  useEffect(
    () => navigation.addListener('beforeRemove', () => resolveScanRequest(requestId, null)),
    [navigation, requestId]
  );

  function handleCode(code: string) {
    if (resolveScanRequest(requestId, code)) {
      navigation.goBack();
    }
  }

  return <ScannerView title={title} hint={hint} onCode={handleCode} />;
}
