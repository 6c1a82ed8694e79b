import { api, usePagedList } from '@/api';
import { ListGroup } from '@/components';
import type { StackScreenProps } from '@/navigation';
import { MarketingListScreen } from '@/screens/Marketing/MarketingListScreen';

import { CampaignRow } from './CampaignRow';

export function CampaignsScreen({ navigation }: StackScreenProps<'Campaigns'>) {
  return (
    <MarketingListScreen
      section="campaigns"
      icon="bullhorn"
      list={usePagedList(api.endpoints.listCampaigns, {})}
      renderItem={(campaign) => (
        <ListGroup>
          <CampaignRow campaign={campaign} />
        </ListGroup>
      )}
      onCreate={() => navigation.navigate('CampaignEdit')}
    />
  );
}
