import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorMessage, useUpdateCampaignMutation } from '@/api';
import { Badge, formatDateRange, ListRow, Row, Switch, useToast } from '@/components';
import type { Tone } from '@/config/theme';
import { useAppNavigation } from '@/navigation';
import { type Campaign, type CampaignState, getCampaignState, getLastInstant } from '@/screens/Marketing/campaigns';
import { formatCampaignTerms } from '@/screens/Marketing/marketingText';
import { useIsOnline } from '@/store';
import { getStoreDate } from '@/utils/dates';

const STATE_TONES: Record<CampaignState, Tone> = {
  upcoming: 'info',
  running: 'success',
  ended: 'neutral',
  disabled: 'neutral',
};

/** A row for a ListGroup. The switch is beside the row's button, because a screen reader skips a nested control. */
export function CampaignRow({ campaign }: { campaign: Campaign }) {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateCampaign, { isLoading }] = useUpdateCampaignMutation();
  const state = getCampaignState(campaign, Date.now());
  const dates = { from: getStoreDate(campaign.startsAt), to: getStoreDate(getLastInstant(campaign)) };

  async function setActive(active: boolean) {
    const { error } = await updateCampaign({ campaignId: campaign.id, campaignPatch: { active } });
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <Row gap={0} style={styles.row}>
      <ListRow
        icon={campaign.kind === 'discount' ? 'clock-fast' : 'gift'}
        title={campaign.name}
        badge={<Badge tone={STATE_TONES[state]} label={t(`marketing.campaigns.states.${state}`)} />}
        subtitle={`${formatCampaignTerms(campaign, t, i18n.language)}\n${formatDateRange(dates, i18n.language)}`}
        style={styles.summary}
        onPress={() => navigation.navigate('CampaignEdit', { campaign })}
      />
      <Switch
        label={campaign.name}
        value={campaign.active && state !== 'ended'}
        isDisabled={state === 'ended' || !isOnline || isLoading}
        onChange={setActive}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: 14 }, summary: { flex: 1 } });
