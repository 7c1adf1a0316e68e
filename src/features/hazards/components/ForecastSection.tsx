import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getPlaceQueryKey, loadPlaceDocument } from '@/features/places';
import { Card, Icon, ListRow, Section, Skeleton, Text, TextLink } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/design';
import { formatDayAndTime, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useServices } from '@/shared/services';
import { useUnits } from '@/shared/units';

import {
  type ForecastDay,
  formatTemperature,
  groupForecastByDay,
} from '../services/forecast.service';

const DAY_COUNT = 5;
const NOTABLE_PRECIPITATION_PERCENT = 30;

/** The next days' forecast at a place's trailhead or entrance. */
export function ForecastSection({ placeId, title }: { placeId: string; title: string }): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const nowMs = useCurrentTime();
  const {
    data: forecast,
    isPending,
    refetch,
  } = useQuery({
    queryKey: getPlaceQueryKey(placeId, 'forecast'),
    queryFn: () => loadPlaceDocument(services, placeId, 'forecast'),
  });
  const days = forecast ? groupForecastByDay(forecast, nowMs).slice(0, DAY_COUNT) : [];

  if (isPending)
    return (
      <Section title={title}>
        <Skeleton height={134} />
      </Section>
    );
  return (
    <Section
      title={title}
      accessory={forecast && <TextLink label="Full forecast" url={forecast.url} />}
    >
      <Card hasPadding={false}>
        {forecast?.issuedAt && days.length > 0 ? (
          <>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.days}
            >
              {days.map((day) => (
                <DayColumn key={day.date} day={day} />
              ))}
            </ScrollView>
            <Text variant="caption" color="textSecondary" style={styles.source}>
              {joinDetails(forecast.sourceName, `Issued ${formatDayAndTime(forecast.issuedAt)}`)}
            </Text>
          </>
        ) : (
          <ListRow
            icon="weather-cloudy-alert"
            tone="secondary"
            title="Couldn’t get the forecast"
            subtitle="Tap to try again"
            actionIcon="refresh"
            onPress={refetch}
          />
        )}
      </Card>
    </Section>
  );
}

function DayColumn({ day }: { day: ForecastDay }): ReactNode {
  const styles = useStyles();
  const { unitSystem } = useUnits();
  const date = parseISO(day.date);
  const [high, low] = [
    formatTemperature(day.highF, unitSystem),
    formatTemperature(day.lowF, unitSystem),
  ];
  const precipitationText =
    day.precipitationPercent === null
      ? ''
      : `. ${day.precipitationPercent}% chance of rain or snow`;
  const isStormy = day.icon === 'weather-lightning-rainy';
  const precipitationColor =
    (day.precipitationPercent ?? 0) >= NOTABLE_PRECIPITATION_PERCENT
      ? 'secondary'
      : 'textSecondary';
  return (
    <View
      accessible
      role="group"
      aria-label={`${format(date, 'EEEE')}: ${day.summary}. High ${high}, low ${low}${precipitationText}`}
      style={[styles.day, isStormy && styles.stormyDay]}
    >
      <Text variant="label" color={isStormy ? 'caution' : 'text'}>
        {isToday(date) ? 'Today' : format(date, 'EEE')}
      </Text>
      <Icon name={day.icon} size={26} color={isStormy ? 'caution' : precipitationColor} />
      <Text variant="label">
        {high}{' '}
        <Text variant="detail" color="textSecondary">
          {low}
        </Text>
      </Text>
      {day.precipitationPercent !== null && (
        <View style={styles.precipitation}>
          <Icon name="water" size={12} color={precipitationColor} />
          <Text variant="caption" color={precipitationColor}>
            {day.precipitationPercent}%
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  days: { flexGrow: 1, padding: 6 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  stormyDay: { backgroundColor: colors.cautionTint },
  precipitation: { flexDirection: 'row', alignItems: 'center' },
  source: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
