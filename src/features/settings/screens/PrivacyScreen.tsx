import type { ComponentProps, ReactNode } from 'react';

import { ListGroup, ListRow, Notice, Screen, Section } from '@/shared/components';

const SECTIONS: { title: string; rows: ComponentProps<typeof ListRow>[] }[] = [
  {
    title: 'Stays on your phone',
    rows: [
      {
        icon: 'chart-timeline-variant',
        title: 'Your hikes',
        subtitle:
          'Recordings and imports aren’t uploaded, unless you share one as a planned route.',
      },
      {
        icon: 'cellphone-marker',
        title: 'Background location',
        subtitle: 'Used only while a recording that you started is running.',
      },
    ],
  },
  {
    title: 'Reaches our server',
    rows: [
      {
        icon: 'magnify',
        tone: 'secondary',
        title: 'Searches and map views',
        subtitle:
          'They include a position, to sort by distance. We don’t save them to your account.',
      },
      {
        icon: 'account-outline',
        tone: 'secondary',
        title: 'Your account',
        subtitle:
          'Your email, bookmarks, alerts and maps. Other users can’t see them. Export or delete them at any time.',
      },
      {
        icon: 'image-outline',
        tone: 'secondary',
        title: 'Photos',
        subtitle: 'We remove their location and camera details before storing them.',
      },
    ],
  },
  {
    title: 'Others can see',
    rows: [
      {
        icon: 'star-outline',
        tone: 'longtrail',
        title: 'Reviews',
        subtitle: 'With their photos and your display name, never your email.',
      },
      {
        icon: 'access-point',
        tone: 'longtrail',
        title: 'A hike you share',
        subtitle:
          'Only with your link, and only until you stop. We delete its locations 30 days later.',
      },
    ],
  },
];

/** What happens to the user's data, in short. */
export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      <Notice
        icon="shield-check-outline"
        tone="primary"
        title="No ads, no tracking, no data sale"
        message="Tarnway has no analytics or advertising code."
      />
      {SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
