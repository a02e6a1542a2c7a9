import { useEffect, useEffectEvent } from 'react';

import { getLatestOpenedDate } from '@/domain/schedule/horizon';
import { isDateRewound } from '@/domain/schedule/planEvents';
import { getDeviceZone } from '@/lib/deviceClock';
import { useDeviceStore } from '@/stores/device.store';
import { getMemberMoment } from '@/stores/member.store';

import { useMember } from './useMember';

/**
 * Extends her schedule on a new day, and has her profile's zone follow the device. It reacts to this device
 * only, so two devices in different zones do not keep overwriting each other.
 */
export function useScheduleRefresh(): void {
  const summary = useMember((state) => state.summary);
  const profile = useMember((state) => state.profile);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const utcOffsetMinutes = useDeviceStore((device) => device.utcOffsetMinutes);
  const isForeground = useDeviceStore((device) => device.isForeground);

  const refreshSchedule = useEffectEvent(() => {
    const isZoneChanged =
      profile.timezone !== getDeviceZone() || profile.utcOffsetMinutes !== utcOffsetMinutes;
    const isDateChanged = today > getLatestOpenedDate(summary) || isDateRewound(summary, today);
    if (isDateChanged || isZoneChanged || summary.catalogVersion !== catalog.version) {
      void dispatch({ type: 'openDay' }, getMemberMoment());
    }
  });

  useEffect(() => {
    if (isForeground) refreshSchedule();
  }, [today, utcOffsetMinutes, isForeground, catalog.version]);
}
