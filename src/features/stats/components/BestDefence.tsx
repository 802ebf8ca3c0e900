import { clubOfRow } from '@/league/clubs';
import { bestDefences } from '@/league/divisionStats';
import type { DivisionData } from '@/league/types';
import { counted } from '@/league/wording';
import { Section } from '@/shared/components/layout/Section';
import { Badge } from '@/shared/components/league/Badge';
import { ClubLink } from '@/shared/components/league/ClubLink';
import { Card, dividerAbove } from '@/shared/components/ui/Card';
import { ListRow } from '@/shared/components/ui/ListRow';
import { Text } from '@/shared/components/ui/Text';

export function BestDefence({ data }: { data: DivisionData }) {
  const rows = bestDefences(data);
  return (
    <Section
      icon="shield-checkmark-outline"
      title="Best defence"
      aside={rows.length > 1 ? 'Shared' : undefined}
    >
      <Card testID="best-defence">
        {rows.map((row, index) => {
          const club = clubOfRow(row);
          const detail = `Conceded in ${counted(row.played, 'game')}`;
          return (
            <ClubLink
              key={club.id}
              clubId={club.id}
              aria-label={`${club.name}. ${detail}: ${row.goalsAgainst}`}
              className={dividerAbove(index)}
            >
              <ListRow
                title={club.name}
                detail={detail}
                leading={<Badge club={club} size={40} />}
                trailing={
                  <Text size="hero" weight="extrabold" tone="cyan">
                    {row.goalsAgainst}
                  </Text>
                }
              />
            </ClubLink>
          );
        })}
      </Card>
    </Section>
  );
}
