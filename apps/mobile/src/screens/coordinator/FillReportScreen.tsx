import type { ReplyOf } from '@flexshift/contract/core/route';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { countOf, formatCount } from '@flexshift/rules/format';
import { addDays } from '@flexshift/rules/time/dates';
import { DAY, HOUR } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import { Card, Figures, ListScreen, ProgressBar, Row, Segments, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import type { Tone } from '@/theme';

type Fill = ReplyOf<typeof staffingRoutes.fillReport>['total'];

const periods = [
  { value: 7, label: 'Week' },
  { value: 28, label: '4 weeks' },
  { value: 91, label: '13 weeks' },
  { value: 365, label: 'Year' },
];

// Rounded down, so that 100% means no gap at all.
function rateOf({ filled, places }: Fill): { value: string; tone: Tone } {
  const percent = Math.floor((100 * filled) / places);
  return {
    value: `${percent}%`,
    tone: percent >= 90 ? 'success' : percent >= 70 ? 'warning' : 'danger',
  };
}

function waitOf({ minutesToFill: minutes }: Fill): string {
  if (minutes === null) return 'None filled';
  if (minutes >= 2 * DAY) return countOf(Math.round(minutes / DAY), 'day');
  return minutes < HOUR ? 'Under 1 h' : `${Math.round(minutes / HOUR)} h`;
}

export default function FillReportScreen(): ReactNode {
  const today = useToday();
  const [days, setDays] = useState(28);
  const list = useApiList(staffingRoutes.fillReport, { from: addDays(today, -days), to: today });
  const total = list.data?.total;
  return (
    <ListScreen
      title="Fill report"
      toolbar={<Segments label="Period" options={periods} value={days} onChange={setDays} />}
      header={
        !!total?.places && (
          <Figures
            items={[
              { label: `of ${countOf(total.places, 'place')} filled`, ...rateOf(total) },
              { label: 'average time to fill', value: waitOf(total) },
            ]}
          />
        )
      }
      list={list}
      loading="Loading the report…"
      keyOf={({ area }) => area}
      groupOf={() => 'Postcode areas, lowest first'}
      renderItem={(area) => {
        const { value, tone } = rateOf(area);
        return (
          <Card gap="sm">
            <Row>
              <Text grow variant="title">
                {[area.area, area.name].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="title" tone={tone}>
                {value}
              </Text>
            </Row>
            <ProgressBar
              label={`Fill rate in ${area.area}`}
              value={area.filled}
              max={area.places}
              tone={tone}
            />
            <Row spread>
              <Text variant="caption">
                {formatCount(area.filled)} of {countOf(area.places, 'place')}
              </Text>
              {area.filled > 0 && <Text variant="caption">{waitOf(area)} to fill</Text>}
            </Row>
          </Card>
        );
      }}
      empty={{
        icon: 'bar-chart-2',
        title: 'No shifts in this period',
        hint: 'A day is counted once its last shift has ended.',
      }}
    />
  );
}
