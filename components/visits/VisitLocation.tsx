import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { LinkButton } from '@/components/common/LinkButton';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useServices } from '@/hooks/useApp';
import { useCapturePosition, useIsCapturingPosition } from '@/hooks/useCheckIn';
import { useFormat } from '@/hooks/useFormat';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Activity } from '@/services/api/types';
import type { Position } from '@/services/device/location';

const COORDINATE_DIGITS = 5;

function CapturedPosition(position: Position) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { PositionMap } = useServices();
  const { openMaps } = useOpenLink();
  const { latitude, longitude, accuracy } = position;
  const coordinates = [latitude, longitude].map((degrees) => degrees.toFixed(COORDINATE_DIGITS));
  const openInMaps = () => void openMaps(coordinates.join(','));
  return (
    <Card>
      {PositionMap ? (
        <Touchable feedback="surface" aria-label={t('visits.openInMaps')} onPress={openInMaps}>
          <View pointerEvents="none" className="h-[132px] overflow-hidden rounded-input bg-inset">
            <PositionMap {...position} />
          </View>
        </Touchable>
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-inset bg-inset p-3">
          <Text selectable>{coordinates.join(', ')}</Text>
          <LinkButton label={t('visits.openInMaps')} onPress={openInMaps} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name="checkmark-circle" color="green" />
        <Text className="grow">{t('visits.locationCaptured')}</Text>
        {accuracy !== null && (
          <Text variant="meta" color="muted">
            {t('visits.accuracy', { metres: formatNumber(Math.round(accuracy)) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** Says why there is no position. The permission is read again when the app returns from the settings. */
function MissingPositionBanner({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const capturePosition = useCapturePosition();
  const { data: hasPermission } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.hasPermission(),
  });
  if (hasPermission === undefined) return null;
  if (!hasPermission) return <PermissionBanner icon="location-outline" text={t('visits.locationDenied')} />;
  const action = { label: t('common.retry'), onPress: () => capturePosition(visitId) };
  return (
    <Banner tone="amber" icon="location-outline" text={t('visits.locationUnavailable')} action={action} />
  );
}

/** Where a visit was checked in. `isOnSite` is true for its owner until the check-out. */
export function VisitLocation({ visit, isOnSite = false }: { visit: Activity; isOnSite?: boolean }) {
  const { t } = useTranslation();
  const isCapturing = useIsCapturingPosition(visit.id);
  const { checkInLat, checkInLng, checkInAccuracy } = visit;
  if (checkInLat !== null && checkInLng !== null) {
    return <CapturedPosition latitude={checkInLat} longitude={checkInLng} accuracy={checkInAccuracy} />;
  }
  return (
    <Card>
      <View aria-live="polite" className="flex-row items-center gap-2">
        {isCapturing ? <ActivityIndicator size={20} /> : <Icon name="alert-circle" color="amber" />}
        <Text className="flex-1">{t(isCapturing ? 'visits.locating' : 'visits.locationNotCaptured')}</Text>
      </View>
      {isOnSite && !isCapturing && <MissingPositionBanner visitId={visit.id} />}
    </Card>
  );
}
