import { formatInstant } from '@wealth/domain/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMN, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useTimeZone } from '../../context/user';
import { oldestFetch, useCache } from '../../store/cache';
import { useConnection } from '../../store/connection';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Says how old the screen's figures are, whenever they could not be refreshed. */
export function StaleNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const isOnline = useConnection((state) => state.isOnline);
  const isStale = useCache(({ entries, watched }) =>
    watched.some(({ key }) => entries[key]?.fetchedAt && entries[key].error?.isOffline === false),
  );
  const fetchedAt = useCache((cache) => (isOnline && !isStale ? undefined : oldestFetch(cache)));
  if (isOnline && !isStale) return null;

  const time = fetchedAt && formatInstant(fetchedAt, timeZone);
  return (
    <View role="status" style={{ backgroundColor: colors.cautionTint }}>
      <Row style={[COLUMN, { paddingVertical: SPACE.sm }]}>
        <Icon name="cloud-offline-outline" size={16} tone="caution" />
        <Text variant="label" tone="caution">
          {time
            ? t(isOnline ? 'common.offline.notRefreshed' : 'common.offline.since', { time })
            : t('common.offline.notice')}
        </Text>
      </Row>
    </View>
  );
}
