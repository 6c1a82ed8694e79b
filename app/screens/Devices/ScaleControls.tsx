import { useTranslation } from 'react-i18next';

import { Badge, Text, useToast } from '@/components';
import { type ScaleReading, useScale } from '@/hardware';
import { formatWeight, KILOGRAM_UNIT } from '@/utils/quantity';

import { TestActionRow } from './TestActionRow';

const READING_TONES = { stable: 'success', unstable: 'warning', outOfRange: 'danger' } as const;

function formatReading(reading: ScaleReading | null): string {
  const weight = reading && reading.status !== 'outOfRange' ? formatWeight(reading.weightGrams) : '–.–––';
  return `${weight} ${KILOGRAM_UNIT}`;
}

/** Names the reason why a sale could not use `reading`. */
function getReadingProblem(reading: ScaleReading | null) {
  if (!reading) {
    return 'noReading';
  }
  return reading.status === 'stable' ? 'notPositive' : reading.status;
}

export function ScaleControls() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { status, reading, sellableGrams } = useScale();

  function testScale() {
    if (sellableGrams === null) {
      showToast(t(`devices.scale.testResults.${getReadingProblem(reading)}`), 'info');
    } else {
      showToast(t('devices.scale.testResults.passed', { weight: formatReading(reading) }), 'success');
    }
  }

  return (
    <TestActionRow label={t('devices.scale.test')} isDisabled={status !== 'connected'} onTest={testScale}>
      <Text variant="heading" color={reading ? 'text' : 'muted'}>
        {formatReading(reading)}
      </Text>
      {reading && <Badge label={t(`devices.scale.statuses.${reading.status}`)} tone={READING_TONES[reading.status]} />}
    </TestActionRow>
  );
}
