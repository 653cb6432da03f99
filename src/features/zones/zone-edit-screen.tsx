import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { SubmitIntent } from './components/zone-form';
import type { ZoneValues } from '@/lib/schemas/zone';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import type { RootStackParamList } from '@/types/routes';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SyncNotices } from '@/components/base/setup/sync-notices';
import { StackHeader } from '@/components/layout/stack-header';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useZones } from '@/hooks/use-zones';
import { saveZone } from '@/lib/services/setup/zone.service';
import { ZoneForm } from './components/zone-form';

export function ZoneEditScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'ZoneEdit'>>();
  const { zoneCode } = useRoute<RouteProp<RootStackParamList, 'ZoneEdit'>>().params;
  const { id: panelId } = useActivePanel();
  const zones = useZones(panelId);
  const { resendRecords } = useSendChanges();
  const { mutateAsync: storeZone } = useServiceMutation(saveZone);
  const title = t('zones.zone', { code: zoneCode });
  useAnnounceOnChange(title);

  const zone = zones.find(({ code }) => code === zoneCode);
  if (!zone) {
    throw new Error(`No zone has zoneCode ${zoneCode}`);
  }
  const nextZone = zones[zones.indexOf(zone) + 1];
  const scope: SyncScope = { panelId, actions: ['zoneSet'], recordIds: [zone.id] };
  const status = t(zone.name === '' ? 'zones.notSetUp' : `sync.statuses.${zone.syncStatus}`);
  const header = <StackHeader title={title} subtitle={`${t(zone.wired ? 'zones.wired' : 'zones.wireless')} · ${status}`} />;

  async function submitZone(values: ZoneValues, intent: SubmitIntent): Promise<void> {
    await storeZone({ ...values, panelId });
    if (intent === 'send') {
      resendRecords(scope);
    }
    else if (intent === 'next' && nextZone) {
      navigation.setParams({ zoneCode: nextZone.code });
    }
    else {
      navigation.goBack();
    }
  }

  return (
    <ZoneForm key={zone.id} zone={zone} hasNextZone={nextZone !== undefined} header={header} onSubmit={submitZone}>
      <SyncNotices scope={scope} />
    </ZoneForm>
  );
}
